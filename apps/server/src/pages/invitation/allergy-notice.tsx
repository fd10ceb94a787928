import { ALLERGENS } from '@potluck/domain/dietary-needs';
import { formatConjunction, formatNeedCounts } from '@potluck/domain/menu/labels';
import type { ViewProps } from './invitation-view';

export function AllergyNotice({ view }: ViewProps) {
  const allergies = formatNeedCounts(view.dietaryNeedTotals, ALLERGENS);
  if (allergies.length === 0) return null;
  return <p class="notice warning">Among the guests: {formatConjunction(allergies)}</p>;
}
