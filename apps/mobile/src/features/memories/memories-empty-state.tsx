import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/feedback/empty-state';
import { EventCover } from '../../ui/images/event-cover';
import { PhotoPrint } from './photo-print';

const ILLUSTRATION_PRINTS = [
  { theme: 'citrus', rotationDegrees: -12, left: 8, top: 24 },
  { theme: 'stringLights', rotationDegrees: 11, left: 128, top: 24 },
  { theme: 'harvest', rotationDegrees: -1, left: 68, top: 4 },
] as const;

export const MemoriesEmptyState = memo(function MemoriesEmptyState() {
  return (
    <EmptyState
      title="No memories yet"
      message="When a gathering you hosted or went to is over, it's kept here with everyone's photos."
      action={{ label: 'Plan a gathering', onPress: () => router.push('/events/new') }}
      illustration={
        <View style={styles.illustration}>
          {ILLUSTRATION_PRINTS.map(({ theme, rotationDegrees, ...position }) => (
            <PhotoPrint
              key={theme}
              rotationDegrees={rotationDegrees}
              style={[styles.print, position]}
            >
              <EventCover theme={theme} style={StyleSheet.absoluteFill} />
            </PhotoPrint>
          ))}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  illustration: { width: 256, height: 184 },
  print: { width: 120, height: 140, paddingBottom: 28 },
});
