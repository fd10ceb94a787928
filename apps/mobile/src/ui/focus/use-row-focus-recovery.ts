import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { createFocusPosition, DIALOG_SELECTOR, focusNearestControl } from './focus-nearest-control';

interface FocusedRow {
  cell: Element;
  index: number;
  key: string;
}

/**
 * A long list recycles a deleted row's cell, and its focus, for a row far below the viewport. This
 * moves the focus to the row that took the deleted one's index. Returns the list's `onFocus`.
 */
export function useRowFocusRecovery<Row>(
  { data, keyExtractor }: FlashListProps<Row>,
  cellIndexes: WeakMap<Element, number>,
) {
  const focusedRowRef = useRef<FocusedRow>(null);

  const recoverFocus = useEffectEvent(() => {
    const focusedRow = focusedRowRef.current;
    const { activeElement, body } = document;
    if (!focusedRow || !data || !keyExtractor) return;
    const { cell, key } = focusedRow;
    if (!cell.contains(activeElement)) {
      // A dialog that the row opened returns the focus to its cell.
      const isInOtherDialog = activeElement?.closest(DIALOG_SELECTOR)?.contains(cell) === false;
      if (activeElement !== body && !isInOtherDialog) focusedRowRef.current = null;
      return;
    }
    const index = data.findIndex((row, rowIndex) => keyExtractor(row, rowIndex) === key);
    focusedRowRef.current = index < 0 ? null : { cell, key, index };
    if (index >= 0) return;
    const nextIndex = Math.min(focusedRow.index, data.length - 1);
    const nextCell = [...(cell.parentElement?.children ?? [])].find(
      (sibling) => cellIndexes.get(sibling) === nextIndex,
    );
    if (nextCell) focusNearestControl(createFocusPosition(nextCell));
  });

  useEffect(() => recoverFocus(), [data]);
  useEffect(() => {
    const handleFocus = () => recoverFocus();
    // Captured, so that it runs before `recordFocusedRow`.
    document.addEventListener('focusin', handleFocus, true);
    return () => document.removeEventListener('focusin', handleFocus, true);
  }, []);

  return useCallback(
    function recordFocusedRow({ currentTarget }: { currentTarget: unknown }) {
      let cell = document.activeElement;
      while (cell && !cellIndexes.has(cell)) cell = cell.parentElement;
      // React also bubbles events from the lists of dialogs that this list renders.
      const isOwnCell = currentTarget instanceof Element && currentTarget.contains(cell);
      if (!cell || !isOwnCell || !keyExtractor) return;
      const index = cellIndexes.get(cell) ?? 0;
      const row = data?.[index];
      if (row) focusedRowRef.current = { cell, index, key: keyExtractor(row, index) };
    },
    [cellIndexes, data, keyExtractor],
  );
}
