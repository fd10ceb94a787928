import type { CoverTheme } from '@potluck/domain/cover-theme';
import {
  MENU_TEMPLATE_IDS,
  MENU_TEMPLATES,
  type MenuTemplateId,
} from '@potluck/domain/menu/menu-templates';
import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { EventCover } from '../../ui/images/event-cover';
import { Card } from '../../ui/layout/card';
import { Text } from '../../ui/text';

const TEMPLATE_COVER_THEMES: Record<MenuTemplateId, CoverTheme> = {
  potluckDinner: 'citrus',
  barbecue: 'barbecue',
  brunch: 'brunch',
  picnic: 'gingham',
  holidayFeast: 'harvest',
  childrensParty: 'birthday',
};

export function TemplateGallery({ onSelect }: { onSelect: (templateId: MenuTemplateId) => void }) {
  return (
    <View style={styles.grid}>
      {MENU_TEMPLATE_IDS.map((templateId) => (
        <Touchable key={templateId} onPress={() => onSelect(templateId)} style={styles.cell}>
          <Card isPadded={false} style={styles.card}>
            <EventCover theme={TEMPLATE_COVER_THEMES[templateId]} style={styles.cover} />
            <Text variant="bodyStrong" style={styles.label}>
              {MENU_TEMPLATES[templateId].label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1 },
  cover: { height: 88 },
  label: { padding: SPACING.md },
});
