import {
  drawCircle,
  drawDots,
  drawDottedRing,
  drawGradientBackground,
  drawGroup,
  drawPath,
  drawStroke,
  renderElement,
} from '@potluck/theme/covers/svg-elements';

const LAKE_PALETTES = {
  noon: {
    sky: '#5DB4E6',
    horizon: '#FFFFFF',
    sun: '#FFF6C9',
    hills: '#5E9E8C',
    water: '#3C93BF',
    shore: '#24573F',
  },
  sunset: {
    sky: '#D9577A',
    horizon: '#FFE680',
    sun: '#FFF1C1',
    hills: '#A34A72',
    water: '#EE8A68',
    shore: '#3A1C3D',
  },
  night: {
    sky: '#131844',
    horizon: '#8A6BB8',
    sun: '#F6F1DC',
    hills: '#2B2B63',
    water: '#3A3A7E',
    shore: '#0F1030',
  },
};

const PORTRAIT_COLORS = [
  { skin: '#E3A778', hair: '#3B2416', shirt: '#D9482B' },
  { skin: '#C68655', hair: '#1F1512', shirt: '#2E8B83' },
  { skin: '#8A5433', hair: '#17100D', shirt: '#F4B63F' },
  { skin: '#F5CBA7', hair: '#211A1C', shirt: '#7461C9' },
  { skin: '#F2BE9B', hair: '#B5562B', shirt: '#35639E' },
] as const;

function renderScene(...layers: string[]): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: '0 0 800 400',
    'stroke-linecap': 'round',
  };
  return renderElement('svg', attributes, layers);
}

function drawLake({
  sky,
  horizon,
  sun,
  hills,
  water,
  shore,
}: (typeof LAKE_PALETTES)['noon']): string[] {
  const pine = drawPath('M0-150l26 52H14l26 48H24l28 50H-52l28-50h-16l26-48h-12z', shore);
  return [
    drawGradientBackground('sky', sky, horizon),
    drawGroup([440, 165], drawCircle(78, sun, { opacity: 0.25 }), drawCircle(48, sun)),
    drawPath('M0 150Q130 90 270 170T520 190 800 130V260H0z', hills, 0.55),
    drawPath('M0 200Q160 150 340 225T800 190V260H0z', hills),
    drawPath('M0 245H800V400H0z', water),
    drawStroke('M395 258h90M410 274h64M420 290h40M430 306h22', sun, 5, { opacity: 0.7 }),
    drawPath('M0 320Q200 325 400 362T800 335V400H0z', shore),
    ...[40, 125, 675, 760].map((offsetX, index) =>
      drawGroup([offsetX, 360, 0, 1.5 - (index % 2) * 0.4], pine),
    ),
  ];
}

function drawPerson(
  { skin, hair, shirt }: (typeof PORTRAIT_COLORS)[number],
  index: number,
): string[] {
  const hairStyles = [
    drawCircle(44, hair, { cy: -8 }),
    drawPath('M-48 0a48 52 0 0 1 96 0l6 76H-54z', hair),
    drawGroup([0, -16], drawDottedRing(34, hair, 36, 10)),
  ];
  return [
    hairStyles[index % hairStyles.length] ?? '',
    drawPath('M-70 260V110q0-56 70-56t70 56V260z', shirt),
    drawStroke('M0 30V56', skin, 30),
    drawCircle(39, skin),
    drawPath('M-41-2C-46-56 46-56 41-2 30-14 18-20 10-27-4-16-24-12-41-2z', hair),
    drawDots('-14,2 14,2', '#2A1208', 7),
    renderElement('g', { opacity: 0.35 }, drawDots('-25,14 25,14', '#E8503F', 13)),
    drawPath('M-14 16h28a14 13 0 0 1-28 0z', '#FFF'),
  ];
}

export function renderLakeScene(timeOfDay: keyof typeof LAKE_PALETTES): string {
  const palette = LAKE_PALETTES[timeOfDay];
  const sailboat = [
    drawPath('M2-8V-84L46-8zM-4-8V-66L-34-8z', palette.sun),
    drawPath('M-42 0H50L34 16H-28z', palette.shore),
  ];
  return renderScene(
    ...drawLake(palette),
    drawGroup([timeOfDay === 'noon' ? 420 : 310, 285], sailboat),
  );
}

export function renderGroupScene(
  timeOfDay: keyof typeof LAKE_PALETTES,
  personIndexes: number[],
): string {
  const people = PORTRAIT_COLORS.map(drawPerson);
  const scale = personIndexes.length > 3 ? 1 : 1.3;
  return renderScene(
    ...drawLake(LAKE_PALETTES[timeOfDay]),
    drawStroke('M0 10Q400 130 800 10', '#3A1C3D', 2),
    drawStroke('M0 18Q400 138 800 18', '#FFF1B8', 15, { 'stroke-dasharray': '0.1 54' }),
    ...personIndexes.map((personIndex, index) => {
      const centerOffset = index - (personIndexes.length - 1) / 2;
      return drawGroup(
        [400 + centerOffset * 98 * scale, 215 + (index % 2) * 28, centerOffset * -4, scale],
        people[personIndex] ?? [],
      );
    }),
  );
}

export function renderPortrait(personIndex: number): string {
  return renderScene(
    drawGradientBackground('wall', '#FBE5AE', '#FAD4C3'),
    drawGroup([400, 185, 0, 2.6], PORTRAIT_COLORS.map(drawPerson)[personIndex] ?? []),
  );
}
