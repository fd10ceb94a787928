import { BLUEBERRY_SHAPE, CREAM, drawPlate, drawShadow, STRAWBERRY_SHAPE } from './shared-shapes';
import * as svg from './svg-elements';

const TOAST_OUTLINE = 'M-66-30C-96-84-30-88 0-80 30-88 96-84 66-30V66q0 12-12 12H-54q-12 0-12-12z';
const AVOCADO_OUTLINE = 'M0-58C24-58 24-30 36-8 54 26 32 56 0 56S-54 26-36-8C-24-30-24-58 0-58z';

function drawEggOnToast(): string[] {
  return [
    svg.drawPath(TOAST_OUTLINE, '#B9722F'),
    svg.drawGroup([0, 0, 0, 0.88], svg.drawPath(TOAST_OUTLINE, '#EDBE72')),
    svg.drawPath(
      'M-48-22C-48-60-4-58 14-50 50-52 58-20 50 4 58 42 20 60-6 50-44 58-62 20-48-22z',
      '#FFF',
    ),
    svg.drawCircle(25, '#FBA919'),
    svg.drawStroke('M-14-4q3-9 12-11', '#FFE29A', 5),
    svg.drawStroke('M26-30l7 3M-32 22l6-4M22 32l6-5M-24-34l5-5', '#4E9A55', 4),
  ];
}

function drawAvocado(): string[] {
  return [
    svg.drawPath(AVOCADO_OUTLINE, '#2F5D34'),
    svg.drawGroup([0, 0, 0, 0.9], svg.drawPath(AVOCADO_OUTLINE, '#A9CF63')),
    svg.drawGroup([0, 4, 0, 0.7], svg.drawPath(AVOCADO_OUTLINE, '#E4EEA0')),
    svg.drawDots('0,16', '#8B4A2B', 40),
    svg.drawStroke('M-10 13q2-7 9-8', '#C48556', 4),
  ];
}

function drawLatte(): string[] {
  return [
    drawShadow(88),
    svg.drawCircle(88, '#F0765A'),
    drawShadow(62),
    svg.drawStroke('M56 0H88', CREAM, 20),
    svg.drawCircle(63, CREAM),
    svg.drawCircle(52, '#BC7A42'),
    svg.drawRing(51, '#8B4A2B', 5),
    svg.drawPath('M0 30C-50-4-22-40 0-16 22-40 50-4 0 30z', CREAM),
    svg.drawStroke('M0 14C-22-2-12-14 0-3 12-14 22-2 0 14', '#DDB083', 3),
  ];
}

function drawWaffle(): string[] {
  return [
    drawPlate(112, '#F0765A'),
    svg.drawCircle(84, '#EFB65C'),
    svg.drawRing(82, '#DB9A3F', 5),
    svg.drawStripes('M-35-52H36M-61-26H62M-61 0H62M-61 26H62M-35 52H36', '#C9812F', 18, '18 8'),
    svg.drawPath('M-20-12 12-20 20 12-12 20z', '#FFF0A6'),
    svg.drawShapes('strawberry', [[52, -50, 40, 0.85]]),
    svg.drawShapes('blueberry', [
      [66, 4],
      [48, 26],
      [-40, -58],
    ]),
  ];
}

export function drawBrunchCover(): string[] {
  return [
    svg.drawBackground('#A8D5E2'),
    svg.drawStripes('M12 200H800', '#BEE1EA', 400, '32'),
    STRAWBERRY_SHAPE,
    BLUEBERRY_SHAPE,
    svg.drawGroup([108, 236, -12], drawWaffle()),
    svg.drawGroup([400, 200], drawPlate(156, '#35639F'), svg.drawCircle(128, '#F6EAD3')),
    svg.drawGroup([364, 194, -14, 1.08], drawEggOnToast()),
    svg.drawGroup([482, 226, 16, 0.92], drawAvocado()),
    svg.drawDots('466,128 492,148', '#E5372F', 27),
    svg.drawDots('462,123 488,143', '#FBB0A0', 6),
    svg.drawGroup([680, 150, 20], drawLatte()),
    svg.drawShapes('strawberry', [
      [640, 306, -24],
      [206, 70, 24, 0.9],
      [730, 336, 40, 0.9],
    ]),
    svg.drawShapes('blueberry', [
      [694, 284],
      [580, 356],
      [140, 70],
      [60, 84],
      [566, 48],
      [250, 356],
      [770, 270],
    ]),
  ];
}
