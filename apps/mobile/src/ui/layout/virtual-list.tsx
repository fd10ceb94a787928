import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { RefAttributes } from 'react';
import { useCommittedRows } from './use-committed-rows';

export function VirtualList<Row>(props: FlashListProps<Row> & RefAttributes<FlashListRef<Row>>) {
  // iOS ignores a tap on the status bar unless exactly one scroll view has `scrollsToTop`.
  return <FlashList scrollsToTop={useIsFocused()} {...useCommittedRows(props)} />;
}
