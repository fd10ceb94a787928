import type { Item } from '@potluck/contract/items';
import { suggestQuantities } from '@potluck/domain/menu/quantity-suggestions';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { Banner } from '../../ui/banner';
import { useToast } from '../../ui/use-toast';
import { useApiMutation } from '../session/use-api-mutation';
import { useErrorToast } from '../session/use-error-toast';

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
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutateAsync: resizeItems, isPending } = useApiMutation('resizeItems');
  const suggestions = useMemo(() => suggestQuantities(items, goingCount), [items, goingCount]);
  if (suggestions.length === 0) return null;

  async function applySuggestions() {
    if (isPending) return;
    const resizedItems = suggestions.map(({ item, quantityNeeded }) => ({
      id: item.id,
      quantityNeeded,
    }));
    try {
      await resizeItems({ params: { eventId }, body: { items: resizedItems } });
      showToast(`Quantities updated for ${goingCount}`, { tone: 'success' });
    } catch (error) {
      showError(error);
    }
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
