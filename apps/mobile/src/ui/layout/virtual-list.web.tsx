import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useEffect, useId, useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { useRowFocusRecovery } from '../focus/use-row-focus-recovery';
import { useCommittedRows } from './use-committed-rows';

const cellIndexes = new WeakMap<Element, number>();

function getCellIndex(cell: Element): number {
  return cellIndexes.get(cell) ?? 0;
}

/** The focused cell is never moved, because moving an element blurs it. */
function sortCells(container: Element): void {
  const cells = [...container.children].sort(
    (left, right) => getCellIndex(left) - getCellIndex(right),
  );
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex < 0 ? Math.floor(cells.length / 2) : focusedIndex;
  cells.slice(0, anchorIndex + 1).reduceRight((nextCell, cell) => {
    if (cell.nextElementSibling !== nextCell) nextCell.before(cell);
    return cell;
  });
  cells.slice(anchorIndex).reduce((previousCell, cell) => {
    if (previousCell.nextElementSibling !== cell) previousCell.after(cell);
    return cell;
  });
}

function SortedCell({ index, ...viewProps }: ViewProps & { index: number }) {
  const id = useId();
  // Every layout effect of a commit runs before its first passive effect, so no index is stale.
  useLayoutEffect(() => {
    const cell = document.getElementById(id);
    if (cell) cellIndexes.set(cell, index);
  }, [id, index]);
  useEffect(() => {
    const container = document.getElementById(id)?.parentElement;
    if (container) sortCells(container);
  }, [id, index]);
  return <View id={id} {...viewProps} />;
}

/**
 * FlashList positions a recycled cell without moving it in the document. The Tab key and screen
 * readers follow the document, so this list keeps its cells in the order of their indexes.
 */
export function VirtualList<Row>(props: FlashListProps<Row>) {
  const listProps = useCommittedRows(props);
  const recordFocusedRow = useRowFocusRecovery(listProps, cellIndexes);
  return <FlashList CellRendererComponent={SortedCell} onFocus={recordFocusedRow} {...listProps} />;
}
