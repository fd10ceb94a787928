// A press replaces the screen before the second tap of a double tap lands, and that tap would press
// whatever appeared under the finger: "Send" after "Review and send". A double tap is one press.

interface TouchStart {
  pageX: number;
  pageY: number;
  timestamp: number;
}

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

let latestTouch: TouchStart | null = null;
let touchState: 'unused' | 'pressed' | 'ignored' = 'unused';

/** Returns whether `touch` is the second tap of a double tap on a control. */
export function recordTouchStart({ pageX, pageY, timestamp }: TouchStart): boolean {
  const isRepeated =
    latestTouch !== null &&
    timestamp - latestTouch.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(pageX - latestTouch.pageX, pageY - latestTouch.pageY) < MAX_DISTANCE;
  latestTouch = { pageX, pageY, timestamp };
  return recordPointerDown(isRepeated);
}

/** For a mouse, whose double click the operating system detects. */
export function recordPointerDown(isRepeated: boolean): boolean {
  touchState = isRepeated && touchState === 'pressed' ? 'ignored' : 'unused';
  return touchState === 'ignored';
}

/** Returns false for the press of a second tap. */
export function acceptPress(): boolean {
  touchState = touchState === 'ignored' ? 'unused' : 'pressed';
  return touchState === 'pressed';
}

/** A control that is meant to be tapped repeatedly, such as a stepper, calls this in `onPress`. */
export function allowRepeatedTap(): void {
  touchState = 'unused';
}
