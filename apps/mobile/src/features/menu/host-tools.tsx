import type { EventDetail } from '@potluck/contract/event-detail';
import { hasFood } from '@potluck/domain/item';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/button';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { SectionHeading } from '../../ui/layout/section-heading';
import { useExportActions } from './use-export-actions';

const TEMPLATE_ACTION_LABEL = 'Add from a template';

/** Follows a host's list of items. Without food it is one unobtrusive button. */
export function HostTools({
  detail,
  onOpenTemplates,
}: {
  detail: EventDetail;
  onOpenTemplates: () => void;
}) {
  const exportActions = useExportActions(detail);
  if (!hasFood(detail.items)) {
    return (
      <Button
        variant="plain"
        size="small"
        label={TEMPLATE_ACTION_LABEL}
        onPress={onOpenTemplates}
        style={styles.button}
      />
    );
  }
  return (
    <>
      <SectionHeading title="For the host" />
      <ListCard>
        {detail.items.some((item) => item.remainingQuantity > 0) && (
          <ListRow
            hasChevron
            icon={Share}
            title="Share what's still needed"
            subtitle="A short message for your group chat"
            onPress={() => router.push(`/events/${detail.event.id}/share`)}
          />
        )}
        <ListRow
          hasChevron
          icon={LayoutTemplate}
          title={TEMPLATE_ACTION_LABEL}
          subtitle="A whole menu, sized to your guests"
          onPress={onOpenTemplates}
        />
        {exportActions.map(({ label, description, icon, onPress }) => (
          <ListRow
            key={label}
            hasChevron
            icon={icon}
            title={label}
            subtitle={description}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: SPACING.sm } });
