import { MIN_TOUCH_TARGET, SPACING } from '@potluck/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/images/icon';
import { Text } from '../../ui/text';

interface DisclosureProps extends PropsWithChildren {
  label: string;
  isInitiallyExpanded?: boolean;
  /** Expands the content, so that a field's error is never hidden. */
  hasError?: boolean;
}

/** Optional fields of a form, behind a toggle. */
export function Disclosure({
  label,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="captionStrong" color="accent" style={styles.label}>
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="accent" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.sm,
  },
  label: { flexShrink: 1 },
});
