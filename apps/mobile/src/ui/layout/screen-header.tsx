import { SPACING } from '@potluck/theme/tokens';
import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { navigateBack } from '../navigate-back';
import { Text } from '../text';
import { useScreenTitle } from './use-screen-title';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when there is no history. */
  backHref?: Href;
  /** Shows a back button with this handler. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** Without a back button, it is the large title of a tab. */
export function ScreenHeader({ title, subtitle, backHref, onBack, actions }: ScreenHeaderProps) {
  useScreenTitle(title);
  const handleBack = onBack ?? (backHref ? () => navigateBack(backHref) : undefined);
  return (
    <View style={[styles.header, handleBack ? styles.compact : styles.large]}>
      {handleBack && <IconButton icon={ChevronLeft} label="Back" onPress={handleBack} />}
      <View style={styles.titles}>
        <Text variant={handleBack ? 'heading' : 'display'} headingLevel={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  large: { gap: SPACING.sm, minHeight: 76, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  compact: { gap: SPACING.xs, minHeight: 60, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  titles: { flex: 1, paddingVertical: SPACING.xs },
});
