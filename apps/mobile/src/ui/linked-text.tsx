import type { TextSegment } from '@potluck/domain/text-links';
import { Link } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './text';

/** A paragraph that a user wrote, so its own script decides its direction. */
export function LinkedText({ segments, ...textProps }: TextProps & { segments: TextSegment[] }) {
  return (
    <Text {...textProps} style={[styles.text, textProps.style]}>
      {segments.map(({ text, url }, index) =>
        url ? (
          <Link
            key={index}
            href={url}
            target="_blank"
            rel="noopener noreferrer"
            style={styles.link}
          >
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto' },
  link: { textDecorationLine: 'underline' },
});
