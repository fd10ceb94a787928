import type { EventDetail } from '@potluck/contract/event-detail';
import { formatPartyAllergies } from '@potluck/domain/menu/coverage-text';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { findSimilarDishes } from '@potluck/domain/menu/similar-dishes';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, useMemo } from 'react';
import { Banner } from '../../ui/feedback/banner';

const MAX_LISTED_DISH_COUNT = 3;

export function PartyAllergiesBanner({ detail }: { detail: EventDetail }) {
  const message = formatPartyAllergies(detail.dietaryNeedTotals);
  return message ? <Banner icon={TriangleAlert} message={message} /> : null;
}

interface SimilarDishHintProps {
  detail: EventDetail;
  name: string;
  /** The item, and the claimant if any, being edited. */
  itemId?: string;
  participantId?: string;
}

export function SimilarDishHint({ detail, name, itemId, participantId }: SimilarDishHintProps) {
  const { items, participants } = detail;
  const deferredName = useDeferredValue(name);
  const dishes = useMemo(
    () => findSimilarDishes(deferredName, items, { itemId, participantId }),
    [deferredName, items, itemId, participantId],
  );
  if (dishes.length === 0) return null;

  const phrases = dishes.slice(0, MAX_LISTED_DISH_COUNT).map((dish) => {
    const claimantNames = participants
      .filter(({ id }) => dish.participantIds.includes(id))
      .map(({ displayName }) => displayName);
    return claimantNames.length > 0 ? `${dish.name} (${claimantNames.join(', ')})` : dish.name;
  });
  if (dishes.length > phrases.length) phrases.push(`${dishes.length - phrases.length} more`);
  return (
    <Banner
      tone="neutral"
      icon={Info}
      message={`Already on the list: ${formatConjunction(phrases)}. Yours is welcome too.`}
    />
  );
}
