import { renderHook } from '@testing-library/react-native';
import { useEndAnchor } from './use-end-anchor';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const VIEWPORT_HEIGHT = 600;

test.each([
  ['scrolls a list that is at its end', 2000, [1400], 1],
  ['scrolls a list that was shorter than its viewport', 200, [0], 1],
  ['does not move a reader who has scrolled back', 2000, [1400, 1300], 0],
  ['does not interrupt a bounce beyond the end', 2000, [1400, 1460], 0],
  ['scrolls once a bounce has ended', 2000, [1400, 1460, 1400], 1],
])('a layout commit %s', async (_description, contentHeight, scrollOffsets, expectedCallCount) => {
  const scrollToEnd = jest.fn();
  const { result } = renderHook(() => useEndAnchor('message-id', scrollToEnd));
  for (const scrollOffset of scrollOffsets) {
    result.current.updateAnchor({
      contentOffset: { y: scrollOffset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    });
  }
  result.current.restoreAnchor();
  await new Promise(requestAnimationFrame);
  expect(scrollToEnd).toHaveBeenCalledTimes(expectedCallCount);
});
