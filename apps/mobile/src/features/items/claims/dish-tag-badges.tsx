import type { DishTags } from '@potluck/domain/item';
import { listDishTagLabels } from '@potluck/domain/menu/dish-tags';
import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/feedback/badge';

const TAG_TONES = { diet: 'success', contains: 'warning', madeWithout: 'neutral' } as const;

export function DishTagBadges({ tags }: { tags: DishTags }) {
  const labels = listDishTagLabels(tags);
  if (labels.length === 0) return null;
  return (
    <View style={styles.badges}>
      {labels.map(({ type, text }) => (
        <Badge key={text} label={text} tone={TAG_TONES[type]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginVertical: SPACING.xs },
});
