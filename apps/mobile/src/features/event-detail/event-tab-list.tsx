import { SPACING } from '@potluck/theme/tokens';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRoute } from 'expo-router';
import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrawDistance } from '../../ui/layout/use-draw-distance';
import { VirtualList } from '../../ui/layout/virtual-list';
import { useEventHeader } from './event-header-context';
import { ScrollingHeader } from './scrolling-header';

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
  const { name: tabName } = useRoute();
  const { minContentHeight, pinnedHeight, attachList, setScrollOffset } = useEventHeader();
  const insets = useSafeAreaInsets();
  const drawDistance = useDrawDistance();
  const listRef = useRef<FlashListRef<Row>>(null);
  // The event's header is drawn first, and the tab's content in the next frame.
  const hasPainted = useDeferredValue(true, false);

  // A browser then scrolls a row that receives the keyboard focus clear of the pinned header.
  const scrollStyle: object = Platform.OS === 'web' ? { scrollPaddingTop: pinnedHeight } : {};

  useLayoutEffect(
    () => (listRef.current ? attachList(tabName, listRef.current) : undefined),
    [attachList, tabName],
  );

  return (
    <VirtualList
      ref={listRef}
      overrideProps={{ style: scrollStyle }}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      data={hasPainted ? listProps.data : []}
      ListFooterComponent={hasPainted ? listProps.ListFooterComponent : null}
      contentContainerStyle={{
        minHeight: minContentHeight,
        paddingHorizontal: horizontalPadding,
        paddingBottom: insets.bottom + BOTTOM_PADDING,
      }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setScrollOffset(tabName, nativeEvent.contentOffset.y)}
      // The wrapper keeps an empty state from centring itself in `minContentHeight`.
      ListEmptyComponent={<View>{hasPainted && emptyState}</View>}
      ListHeaderComponent={
        <>
          <View style={{ marginHorizontal: -horizontalPadding, marginBottom: SPACING.lg }}>
            <ScrollingHeader tabName={tabName} />
          </View>
          {hasPainted && listHeader}
        </>
      }
    />
  );
}
