import pluralize from 'pluralize';
import type { ClaimFields, ItemFields, ItemWithClaims } from '../item';
import type { Rsvp } from '../participant';

const MAX_SHARED_ITEM_COUNT = 12;
/** One English word, other than an abbreviation ("kg") or a word without a plural. */
const INFLECTABLE_UNIT_PATTERN = /^(?!(dozen|doz|each|gal|lbs|tbsp|tsp)$)[a-z]{3,}$/i;

/** Why a claim is left out of the coverage, by the claimant's RSVP. */
export const TENTATIVE_CLAIM_LABELS: Partial<Record<Rsvp, string>> = {
  maybe: 'maybe',
  pending: 'no answer yet',
};

type ItemQuantities = Pick<ItemWithClaims, 'quantityNeeded' | 'remainingQuantity' | 'unit'>;

/** "4 bottles", "1 bottle", "2 kg", or "4" without a unit. */
export function formatQuantity(quantity: number, unit: string): string {
  if (INFLECTABLE_UNIT_PATTERN.test(unit)) return pluralize(unit, quantity, true);
  return `${quantity} ${unit}`.trim();
}

/** "4 bottles left", "1 of 3 left" or "Covered" */
export function formatRemainingQuantity({
  quantityNeeded,
  remainingQuantity,
  unit,
}: ItemQuantities): string {
  if (remainingQuantity <= 0) return 'Covered';
  const prefix = remainingQuantity < quantityNeeded ? `${remainingQuantity} of ` : '';
  return `${prefix}${formatQuantity(quantityNeeded, unit)} left`;
}

/** "Roast turkey", "Pecan pie (2)", "Cider (4 bottles)" */
export function formatNameWithQuantity(name: string, quantity: number, unit = ''): string {
  return quantity > 1 || unit ? `${name} (${formatQuantity(quantity, unit)})` : name;
}

/** What a participant brings, for use away from the item's row. */
export function formatClaimedDish(
  item: Pick<ItemFields, 'name' | 'unit'>,
  claim: Pick<ClaimFields, 'dishName' | 'quantity'>,
): string {
  return formatNameWithQuantity(claim.dishName || item.name, claim.quantity, item.unit);
}

/** "Sam is bringing it" or "Noor: 2 × pecan pie", below the item's name. A `null` name is the viewer. */
export function formatClaim(
  item: Pick<ItemFields, 'quantityNeeded' | 'unit'>,
  { quantity, dishName }: Pick<ClaimFields, 'dishName' | 'quantity'>,
  claimantName: string | null,
): string {
  if (!dishName && (item.quantityNeeded === 1 || !item.unit)) {
    const subject = claimantName === null ? "You're" : `${claimantName} is`;
    return `${subject} bringing ${item.quantityNeeded === 1 ? 'it' : quantity}`;
  }
  const prefix = `${claimantName ?? 'You'}: `;
  const amount = formatQuantity(quantity, item.unit);
  if (!dishName) return prefix + amount;
  if (item.unit) return `${prefix}${amount} of ${dishName}`;
  return quantity > 1 ? `${prefix}${amount} × ${dishName}` : prefix + dishName;
}

/** The qualifications of a claim: "maybe", "no answer yet", "entered by the host". */
export function listClaimRemarks(
  claim: { isEnteredByHost: boolean },
  claimant: { rsvp: Rsvp },
): string[] {
  const tentativeLabel = TENTATIVE_CLAIM_LABELS[claimant.rsvp];
  return [
    ...(tentativeLabel ? [tentativeLabel] : []),
    ...(claim.isEnteredByHost ? ['entered by the host'] : []),
  ];
}

/** The message of "Share what's still needed". */
export function buildStillNeededText({
  eventName,
  items,
  url,
}: {
  eventName: string;
  items: readonly (ItemQuantities & { name: string })[];
  url: string;
}): string {
  const openItems = items.filter((item) => item.remainingQuantity > 0);
  if (openItems.length === 0) return `Nothing more is needed for ${eventName}. Join us: ${url}`;

  const lines = openItems
    .slice(0, MAX_SHARED_ITEM_COUNT)
    .map((item) => `• ${formatNameWithQuantity(item.name, item.remainingQuantity, item.unit)}`);
  if (openItems.length > lines.length) lines.push(`…and ${openItems.length - lines.length} more`);
  return [`Still needed for ${eventName}:`, ...lines, `Pick something to bring: ${url}`].join('\n');
}
