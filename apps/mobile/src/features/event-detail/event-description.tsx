import { splitTextLinks } from '@potluck/domain/text-links';
import { MIN_TOUCH_TARGET } from '@potluck/theme/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { LinkedText } from '../../ui/linked-text';
import { Text } from '../../ui/text';

const PREVIEW_LINE_COUNT = 2;
// The toggle is two lines high, so truncating a shorter description would save no space.
const MAX_UNTRUNCATED_LINE_COUNT = 4;
const MAX_UNTRUNCATED_LENGTH = 180;

interface EventDescriptionProps {
  description: string;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

export const EventDescription = memo(function EventDescription({
  description,
  isExpanded,
  onExpandedChange,
}: EventDescriptionProps) {
  if (!description) return null;
  const isLong =
    description.length > MAX_UNTRUNCATED_LENGTH ||
    description.split('\n').length > MAX_UNTRUNCATED_LINE_COUNT;

  return (
    <View>
      <LinkedText
        selectable
        variant="caption"
        color="textMuted"
        numberOfLines={isLong && !isExpanded ? PREVIEW_LINE_COUNT : undefined}
        segments={splitTextLinks(description)}
      />
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="captionStrong" color="accent">
            {isExpanded ? 'Show less' : 'Read more'}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
