import { useState } from 'react';
import { useEventDetail } from '../session/reads/use-event-detail';
import { ItemList } from './item-list';
import type { ItemSheetState } from './item-sheet-state';
import { ItemSheets } from './item-sheets';

export function ItemsScreen() {
  const { data: detail } = useEventDetail();
  const [sheet, setSheet] = useState<ItemSheetState>();
  // The event's layout shows the loading and error states.
  if (!detail) return null;
  return (
    <>
      <ItemList detail={detail} onOpenSheet={setSheet} />
      {sheet && (
        <ItemSheets
          sheet={sheet}
          detail={detail}
          onOpenSheet={setSheet}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
