import type { TextSegment } from '@potluck/domain/text-links';
import { Link } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './text';

export function LinkedText({ segments, ...textProps }: TextProps & { segments: TextSegment[] }) {
  return (
    <Text {...textProps}>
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

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
