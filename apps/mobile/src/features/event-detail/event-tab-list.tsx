import { SPACING } from '@potluck/theme/tokens';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrawDistance } from '../../ui/layout/use-draw-distance';
import { VirtualList } from '../../ui/layout/virtual-list';
import { EventTabContext } from './event-tab-context';

/** Keeps the last row clear of a floating action button. */
const BOTTOM_PADDING = 96;

interface EventTabListProps<Row> extends Omit<
  FlashListProps<Row>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle' | 'onScroll'
> {
  ListHeaderComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
  horizontalPadding?: number;
}

/** The list of an event tab. The event's header scrolls with it and collapses into a bar. */
export function EventTabList<Row>({
  ListHeaderComponent: listHeader,
  ListEmptyComponent: emptyState,
  horizontalPadding = SPACING.lg,
  ...listProps
}: EventTabListProps<Row>) {
  const context = use(EventTabContext);
  if (!context) throw new Error('EventTabList must be rendered inside EventTabsLayout');
  const { header, minContentHeight, getInitialScrollOffset, attachList, setScrollOffset } = context;
  const insets = useSafeAreaInsets();
  const drawDistance = useDrawDistance();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [contentOffset] = useState(() => ({ x: 0, y: getInitialScrollOffset() }));

  // A browser then scrolls a row that receives the keyboard focus clear of the pinned header.
  const scrollStyle: object =
    Platform.OS === 'web' ? { scrollPaddingTop: context.pinnedHeight } : {};

  useLayoutEffect(() => {
    if (!listRef.current) return undefined;
    // Browsers ignore `contentOffset`.
    listRef.current.scrollToOffset({ offset: contentOffset.y, animated: false });
    return attachList(listRef.current);
  }, [attachList, contentOffset]);

  return (
    <VirtualList
      ref={listRef}
      overrideProps={{ style: scrollStyle }}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      contentOffset={contentOffset}
      contentContainerStyle={{
        minHeight: minContentHeight,
        paddingHorizontal: horizontalPadding,
        paddingBottom: insets.bottom + BOTTOM_PADDING,
      }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      // The wrapper keeps an empty state from centring itself in `minContentHeight`.
      ListEmptyComponent={<View>{emptyState}</View>}
      ListHeaderComponent={
        <>
          <View style={{ marginHorizontal: -horizontalPadding, marginBottom: SPACING.lg }}>
            {header}
          </View>
          {listHeader}
        </>
      }
    />
  );
}
