import { groupItems } from '@potluck/domain/menu/item-groups';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import type { EventDetailView, ItemView } from '../../sync/outbox/views';
import { Button } from '../../ui/controls/button';
import { FloatingActionButton } from '../../ui/controls/floating-action-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { CardSegment, getSegmentPosition, type SegmentPosition } from '../../ui/layout/card';
import { SectionHeading } from '../../ui/layout/section-heading';
import { useStableRows } from '../../ui/layout/use-stable-rows';
import { Text } from '../../ui/text';
import { EventTabList } from '../event-detail/event-tab-list';
import { CoverageCard } from '../menu/coverage-card';
import { HostTools } from '../menu/host-tools';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useLatestEventDetail } from '../session/reads/use-latest-event-detail';
import { ItemRow } from './item-row';
import type { OpenItemSheet } from './item-sheet-state';

type ItemListRow =
  | { type: 'heading'; key: string; label: string; isUncounted: boolean }
  | { type: 'item'; key: string; item: ItemView; position: SegmentPosition };

function buildRows(items: ItemView[]): ItemListRow[] {
  const hasCourses = items.some(({ course }) => course);
  return groupItems(items).flatMap((group): ItemListRow[] => [
    {
      type: 'heading',
      key: group.key,
      label: group.label,
      isUncounted: hasCourses && group.key === 'food',
    },
    ...group.items.map((item, index): ItemListRow => ({
      type: 'item',
      key: item.id,
      item,
      position: getSegmentPosition(index, group.items.length),
    })),
  ]);
}

interface ItemListProps {
  detail: EventDetailView;
  onOpenSheet: OpenItemSheet;
}

export const ItemList = memo(function ItemList({ detail, onOpenSheet }: ItemListProps) {
  const { event, participants, viewerParticipantId } = detail;
  const { items } = useLatestEventDetail(detail);
  const { isPermitted } = useEventPermissions();
  const rows = useStableRows(useMemo(() => buildRows(items), [items]));
  const participantsById = useMemo(
    () => new Map(participants.map((participant) => [participant.id, participant])),
    [participants],
  );
  const canContribute = isPermitted('contributeItems');
  const canManage = isPermitted('manageItems');
  const lockedButtonState = event.status === 'cancelled' ? 'disabled' : 'hidden';
  const claimButtonState = canContribute ? 'enabled' : lockedButtonState;
  const openItemForm = useCallback(() => onOpenSheet({ type: 'addItem' }), [onOpenSheet]);
  const addAction = {
    label: 'Add item',
    icon: Plus,
    onPress: openItemForm,
  };

  function openTemplates() {
    onOpenSheet({ type: 'template' });
  }

  const renderRow = useCallback(
    ({ item: row }: { item: ItemListRow }) =>
      row.type === 'heading' ? (
        <SectionHeading
          title={row.label}
          trailing={
            row.isUncounted && (
              <Text variant="small" color="textMuted">
                Not counted until it has a course
              </Text>
            )
          }
        />
      ) : (
        <CardSegment position={row.position}>
          <ItemRow
            item={row.item}
            participantsById={participantsById}
            viewerParticipantId={viewerParticipantId}
            claimButtonState={claimButtonState}
            onOpenSheet={onOpenSheet}
          />
        </CardSegment>
      ),
    [participantsById, viewerParticipantId, claimButtonState, onOpenSheet],
  );
  const coverageCard = useMemo(() => <CoverageCard detail={detail} />, [detail]);

  return (
    <>
      <EventTabList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={canContribute && coverageCard}
        ListEmptyComponent={
          <View>
            <EmptyState
              icon={CookingPot}
              title={canContribute ? 'Nothing in the pot yet' : 'Nothing in the pot'}
              message={
                canContribute
                  ? "Add what's needed, or what you're bringing."
                  : 'This event had no list of things to bring.'
              }
              action={canContribute ? addAction : undefined}
            >
              {canManage && (
                <Button variant="plain" label="Start from a template" onPress={openTemplates} />
              )}
            </EmptyState>
          </View>
        }
        ListFooterComponent={
          canManage && items.length > 0 ? (
            <HostTools detail={detail} onOpenTemplates={openTemplates} />
          ) : null
        }
        renderItem={renderRow}
      />
      {canContribute && items.length > 0 && <FloatingActionButton {...addAction} />}
    </>
  );
});
