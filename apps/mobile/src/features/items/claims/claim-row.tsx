import type { Participant } from '@potluck/contract/event-detail';
import type { Item, ItemClaim } from '@potluck/contract/items';
import { getClaimServingCount } from '@potluck/domain/item';
import { formatUnknownAllergens } from '@potluck/domain/menu/dish-tags';
import { formatClaimedDish, listClaimRemarks } from '@potluck/domain/menu/item-text';
import { Avatar } from '../../../ui/images/avatar';
import { ListRow } from '../../../ui/layout/list-row';
import { Text } from '../../../ui/text';
import { useImageSource } from '../../session/reads/use-image-source';
import { DishTagBadges } from './dish-tag-badges';

interface ClaimRowProps {
  item: Item;
  claim: ItemClaim;
  claimant: Participant;
  /** Absent when the viewer may not change the claim. */
  onPress?: () => void;
}

export function ClaimRow({ item, claim, claimant, onPress }: ClaimRowProps) {
  const avatarSource = useImageSource(claimant.avatarUrl);
  const servingCount = getClaimServingCount(item, claim);
  const phrases = [
    formatClaimedDish(item, claim),
    ...(servingCount > 0 ? [`for ${servingCount}`] : []),
    ...listClaimRemarks(claim, claimant),
  ];
  return (
    <ListRow
      title={claimant.displayName}
      subtitle={phrases.join(' · ')}
      leading={<Avatar name={claimant.displayName} source={avatarSource} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      <DishTagBadges tags={claim} />
      {item.category === 'food' && (
        <Text variant="small" color="textMuted">
          {formatUnknownAllergens(claim)}
        </Text>
      )}
    </ListRow>
  );
}
