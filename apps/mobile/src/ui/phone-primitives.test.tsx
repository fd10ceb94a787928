import { COVER_THEMES } from '@potluck/domain/cover-theme';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';
import { FlashList } from '@shopify/flash-list';
import {
  fireEvent,
  fireEventAsync,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { Stepper } from './forms/stepper';
import { Avatar } from './images/avatar';
import { EventCover } from './images/event-cover';
import { useCommittedRows } from './layout/use-committed-rows';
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

test('a list keeps its rows after a background render that never commits', async () => {
  const pendingPromise = new Promise(() => {});
  const initialRows = Array.from({ length: 100 }, (_element, index) => ({ name: `Row ${index}` }));
  const SuspendingSibling = ({ rows }) => (rows === initialRows ? null : use(pendingPromise));
  function ListScreen() {
    const [rows, setRows] = useState(initialRows);
    const listProps = useCommittedRows({
      data: rows,
      renderItem: ({ item: row }) => <Text>{row.name}</Text>,
    });
    return (
      <Suspense>
        <Text onPress={() => startTransition(() => setRows(rows.slice(0, 2)))}>Shorten</Text>
        <FlashList {...listProps} />
        <SuspendingSibling rows={rows} />
      </Suspense>
    );
  }
  render(<ListScreen />);
  await fireEventAsync.press(screen.getByText('Shorten'));

  await fireEventAsync.scroll(screen.getByText('Row 0'), {
    nativeEvent: { contentOffset: { x: 0, y: 3000 } },
  });
  expect(await screen.findByText('Row 55')).toBeOnTheScreen();
});
