import type { Participant } from '@potluck/contract/event-detail';
import { findClaim } from '@potluck/domain/item';
import {
  formatClaim,
  formatRemainingQuantity,
  listClaimRemarks,
} from '@potluck/domain/menu/item-text';
import { SPACING } from '@potluck/theme/tokens';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemView } from '../../sync/outbox/views';
import { Button } from '../../ui/controls/button';
import { Badge } from '../../ui/feedback/badge';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { DishTagBadges } from './claims/dish-tag-badges';
import type { OpenItemSheet } from './item-sheet-state';

/** The item's detail sheet lists all claims. */
const MAX_VISIBLE_CLAIM_COUNT = 4;

interface ItemRowProps {
  item: ItemView;
  participantsById: ReadonlyMap<string, Participant>;
  viewerParticipantId: string;
  claimButtonState: 'enabled' | 'disabled' | 'hidden';
  onOpenSheet: OpenItemSheet;
}

export const ItemRow = memo(function ItemRow({
  item,
  participantsById,
  viewerParticipantId,
  claimButtonState,
  onOpenSheet,
}: ItemRowProps) {
  const viewerClaim = findClaim(item, viewerParticipantId);
  const visibleClaims = [...item.claims]
    .sort((left, right) => Number(right === viewerClaim) - Number(left === viewerClaim))
    .slice(0, MAX_VISIBLE_CLAIM_COUNT);
  const hiddenClaimCount = item.claims.length - visibleClaims.length;
  const isUnconfirmed = item.isUnconfirmed || item.claims.some((claim) => claim.isUnconfirmed);
  const isCovered = item.remainingQuantity <= 0;
  const hasButton = claimButtonState !== 'hidden' && (!isCovered || viewerClaim);
  const buttonLabel = viewerClaim ? 'Change' : "I'll bring";

  return (
    <ListRow
      title={item.name}
      titleColor={item.isUnconfirmed ? 'textMuted' : undefined}
      subtitle={isCovered ? null : formatRemainingQuantity(item)}
      onPress={() => onOpenSheet({ type: 'itemDetail', itemId: item.id })}
      trailing={
        isCovered && !hasButton && !isUnconfirmed && <Badge label="Covered" tone="success" />
      }
      action={
        hasButton && (
          <Button
            size="small"
            variant={viewerClaim ? 'secondary' : 'tonal'}
            label={buttonLabel}
            aria-label={`${buttonLabel} ${item.name}`}
            isDisabled={claimButtonState === 'disabled'}
            onPress={() =>
              onOpenSheet({ type: 'claim', itemId: item.id, participantId: viewerParticipantId })
            }
          />
        )
      }
    >
      {visibleClaims.map((claim, index) => {
        const claimant = participantsById.get(claim.participantId);
        if (!claimant) return null;
        const isHighlighted = claim === viewerClaim && !claim.isUnconfirmed;
        const claimText = formatClaim(
          item,
          claim,
          claim === viewerClaim ? null : claimant.displayName,
        );
        // Index keys let FlashList recycle these views.
        return (
          <View key={index}>
            <Text
              variant={isHighlighted ? 'captionStrong' : 'caption'}
              color={isHighlighted ? 'success' : 'textMuted'}
            >
              {[claimText, ...listClaimRemarks(claim, claimant)].join(' · ')}
            </Text>
            <DishTagBadges tags={claim} />
          </View>
        );
      })}
      {hiddenClaimCount > 0 && (
        <Text variant="caption" color="textMuted">
          and {hiddenClaimCount} more
        </Text>
      )}
      {isUnconfirmed && (
        <Badge icon={Clock} label="Not confirmed yet" style={styles.unconfirmedBadge} />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ unconfirmedBadge: { marginTop: SPACING.xs } });
