import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { MainTabBar } from './main-tab-bar';

// In a browser, inactive tabs stay in the document, where the keyboard could still reach them.
const INACTIVE_SCENE_STYLE: object = Platform.OS === 'web' ? { visibility: 'hidden' } : {};

export function MainTabs() {
  const { colors } = useTheme();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(tabBarProps) => <MainTabBar {...tabBarProps} />}
    />
  );
}

function TabScene({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && INACTIVE_SCENE_STYLE]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
