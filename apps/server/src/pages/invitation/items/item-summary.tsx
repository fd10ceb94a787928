import type { Item, ItemClaim } from '@potluck/contract/items';
import { listDishTagLabels, type DishTagLabel } from '@potluck/domain/menu/dish-tags';
import { formatClaim, formatRemainingQuantity } from '@potluck/domain/menu/item-text';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import type { ComponentChildren } from 'preact';
import type { ViewProps } from '../invitation-view';

const BADGE_CLASS_NAMES: Record<DishTagLabel['type'], string> = {
  diet: 'badge success',
  contains: 'badge warning',
  madeWithout: 'badge',
};

interface ItemSummaryProps extends ViewProps {
  item: Item;
  children?: ComponentChildren;
}

function ClaimSummary({ view, item, claim }: ItemSummaryProps & { claim: ItemClaim }) {
  const claimant = view.participants.find(({ id }) => id === claim.participantId);
  const claimantName =
    claimant === view.guest ? null : (claimant?.displayName ?? FORMER_MEMBER_NAME);
  return (
    <>
      <p class="muted">
        {formatClaim(item, claim, claimantName)}
        {claim.isEnteredByHost && ' (entered by the host)'}
      </p>
      {listDishTagLabels(claim).map(({ type, text }) => (
        <span class={BADGE_CLASS_NAMES[type]}>{text}</span>
      ))}
    </>
  );
}

export function ItemSummary({ view, item, children }: ItemSummaryProps) {
  return (
    <div>
      <b dir="auto">{item.name}</b>
      {item.remainingQuantity > 0 && <p class="muted">{formatRemainingQuantity(item)}</p>}
      {item.claims.map((claim) => (
        <ClaimSummary view={view} item={item} claim={claim} />
      ))}
      {children}
    </div>
  );
}
