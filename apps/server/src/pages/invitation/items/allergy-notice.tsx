import { formatPartyAllergies } from '@potluck/domain/menu/coverage-text';
import type { ViewProps } from '../invitation-view';

export function AllergyNotice({ view }: ViewProps) {
  const message = formatPartyAllergies(view.dietaryNeedTotals);
  return message ? <p class="notice warning">{message}</p> : null;
}
