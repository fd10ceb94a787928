import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { HideableView } from '../../ui/layout/hideable-view';

const ACTIVITY_STATES = { detached: 0, active: 2 } as const;

/**
 * Android gives the keyboard focus to transparent views too. A hidden scene is therefore detached
 * from the window, as in expo-router's own tabs. It keeps its state and its layout.
 */
export function Scene({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return (
    <HideableView isHidden={isHidden} style={StyleSheet.absoluteFill}>
      <ScreenContainer style={StyleSheet.absoluteFill}>
        <Screen
          activityState={isHidden ? ACTIVITY_STATES.detached : ACTIVITY_STATES.active}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Screen>
      </ScreenContainer>
    </HideableView>
  );
}
