import type { FlashListProps } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useState } from 'react';

/**
 * Withholds new `data` from a list until the background render that brought it has committed.
 * FlashList applies `data` to its layout while rendering, so a render that React abandons would
 * leave it with cells for rows that it does not have, and it would throw.
 */
export function useCommittedRows<Row>(props: FlashListProps<Row>): FlashListProps<Row> {
  const [committedProps, setCommittedProps] = useState(props);
  // A value is deferred only in a render that React does not interrupt.
  const isUninterruptible = useDeferredValue(props.data) !== props.data;
  const hasNewData = props.data !== committedProps.data;

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- This synchronous render is the purpose.
    if (hasNewData) setCommittedProps(props);
  }, [hasNewData, props]);

  if (!hasNewData || isUninterruptible) return props;
  const { data, renderItem, ListEmptyComponent } = committedProps;
  return { ...props, data, renderItem, ListEmptyComponent };
}
