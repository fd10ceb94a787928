import { MIN_TOUCH_TARGET } from '@potluck/theme/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const PREVIEW_LINE_COUNT = 3;
const MAX_UNTRUNCATED_LENGTH = 220;

export function EventDescription({ description }: { description: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description) return null;
  const isLong =
    description.length > MAX_UNTRUNCATED_LENGTH ||
    description.split('\n').length > PREVIEW_LINE_COUNT + 1;

  return (
    <View>
      <Text selectable numberOfLines={isLong && !isExpanded ? PREVIEW_LINE_COUNT : undefined}>
        {description}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="captionStrong" color="accent">
            {isExpanded ? 'Show less' : 'Read more'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
