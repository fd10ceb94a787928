import { COVER_THEMES } from '@potluck/domain/cover-theme';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Stepper } from './forms/stepper';
import { Avatar } from './images/avatar';
import { EventCover } from './images/event-cover';
import { runAfterModalDismissal, useCanPresentModal } from './overlay/modal-transition';

afterEach(() => void jest.useRealTimers());

test.each(COVER_THEMES)('each shape of the %s cover becomes a native view', (theme) => {
  render(<EventCover theme={theme} />);
  const shapeViews = screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && /^RNSVG(Path|Circle|Ellipse|Rect|Use)$/.test(type),
  );
  const shapeTags = renderCoverSvg(theme).match(/<(?!svg|g\b|defs|\w+Gradient|stop)\w/g);
  expect(shapeViews.length).toBe(shapeTags.length);
});

test("a large avatar's initial fits its line, to which phones clip text", () => {
  render(<Avatar name="Noor" size={96} />);
  const { props } = screen.getByText('N', { includeHiddenElements: true });
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  expect(lineHeight).toBeGreaterThan(fontSize);
});

test('a screen reader speaks the new value of a stepper', () => {
  render(<Stepper label="Adults" value={2} maximum={20} onChange={() => {}} />);
  fireEvent.press(screen.getByLabelText('Increase Adults'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('3');
});

test('on iOS, an action waits for the dismissal of a modal that unmounts late', () => {
  jest.useFakeTimers();
  const { unmount } = renderHook(useCanPresentModal);
  const openPicker = jest.fn();
  runAfterModalDismissal(openPicker);
  jest.advanceTimersByTime(140);
  unmount();

  jest.advanceTimersByTime(100);
  expect(openPicker).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  jest.advanceTimersByTime(100);
  expect(openPicker).toHaveBeenCalledTimes(1);
});
