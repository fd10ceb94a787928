import type { Item } from '@potluck/contract/items';
import { suggestQuantities } from '@potluck/domain/menu/quantity-suggestions';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { Banner } from '../../ui/feedback/banner';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useOutcomeToast } from '../session/errors/use-outcome-toast';

interface QuantitySuggestionBannerProps {
  eventId: string;
  items: Item[];
  goingCount: number;
}

export function QuantitySuggestionBanner({
  eventId,
  items,
  goingCount,
}: QuantitySuggestionBannerProps) {
  const reportOutcome = useOutcomeToast();
  const { mutateAsync: resizeItems, isPending } = useApiMutation('resizeItems');
  const suggestions = useMemo(() => suggestQuantities(items, goingCount), [items, goingCount]);
  if (suggestions.length === 0) return null;

  async function applySuggestions() {
    if (isPending) return;
    const resizedItems = suggestions.map(({ item, quantityNeeded }) => ({
      id: item.id,
      quantityNeeded,
    }));
    await reportOutcome(
      resizeItems({ params: { eventId }, body: { items: resizedItems } }),
      `Quantities updated for ${goingCount}`,
    );
  }

  return (
    <Banner
      tone="accent"
      icon={Users}
      title={`The list is short for ${goingCount}`}
      message={suggestions
        .map(
          ({ item, quantityNeeded }) =>
            `${item.name} ${item.quantityNeeded}\u00A0→\u00A0${quantityNeeded}`,
        )
        .join(', ')}
      action={{
        label: isPending ? 'Updating…' : 'Update',
        accessibilityLabel: 'Update quantities',
        onPress: applySuggestions,
      }}
    />
  );
}
