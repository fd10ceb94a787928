import { SPACING, type ColorName } from '@potluck/theme/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/touchable';
import type { TouchableProps } from '../controls/touchable-props';
import { Icon, type IconComponent } from '../images/icon';
import { Text } from '../text';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Static content, such as a badge, inside the pressable area. */
  trailing?: ReactNode;
  /** A control beside the pressable area, because controls must not be nested. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Static content below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  children,
  style,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={titleColor ?? 'textMuted'} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  const contentStyle = [styles.content, Boolean(action) && styles.contentBesideAction, style];

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable feedback="highlight" style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} testID={touchableProps.testID}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    // The card clips a focus outline that is drawn outside the row.
    outlineOffset: -3,
  },
  contentBesideAction: { paddingRight: SPACING.sm },
  texts: { flex: 1 },
  trailing: { maxWidth: '45%' },
  action: { maxWidth: '50%', paddingRight: SPACING.md, paddingVertical: SPACING.xs },
});
