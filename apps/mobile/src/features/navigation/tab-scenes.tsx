import { Navigator } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Scene } from './scene';
import { useTabSelection } from './tab-navigator';

/** Leaves the main thread to the first tab and, on a phone, to its opening animation. */
const PRELOAD_DELAY_MS = Platform.OS === 'web' ? 100 : 400;

/** Lists the tabs that have been active, then adds `preloadedTabs` one by one in the background. */
function useMountedTabs(activeTab: string, preloadedTabs: readonly string[]): string[] {
  const [mountedTabs, setMountedTabs] = useState([activeTab]);
  const [canPreload, setCanPreload] = useState(false);
  if (!mountedTabs.includes(activeTab)) setMountedTabs([...mountedTabs, activeTab]);

  useEffect(() => {
    const timer = setTimeout(() => setCanPreload(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const nextTab = canPreload && preloadedTabs.find((tabName) => !mountedTabs.includes(tabName));
  useEffect(() => {
    if (nextTab) startTransition(() => setMountedTabs((tabNames) => [...tabNames, nextTab]));
  }, [nextTab]);

  return mountedTabs;
}

interface TabScenesProps {
  preloadedTabs: readonly string[];
  wrapScene?(scene: ReactNode, tab: { tabName: string; isActive: boolean }): ReactNode;
}

/** Hidden tabs stay mounted and laid out, so a switch changes only which one is visible. */
export function TabScenes({ preloadedTabs, wrapScene = (scene) => scene }: TabScenesProps) {
  const { state, descriptors } = Navigator.useContext();
  const { activeTab } = useTabSelection();
  const mountedTabs = useMountedTabs(activeTab, preloadedTabs);

  // A field in a hidden tab would keep the keyboard open.
  useEffect(() => Keyboard.dismiss(), [activeTab]);

  return (
    <View style={styles.container}>
      {state.routes
        .filter(({ name }) => mountedTabs.includes(name))
        .map(({ key, name }) => (
          <Scene key={key} isHidden={name !== activeTab}>
            {wrapScene(descriptors[key]?.render(), { tabName: name, isActive: name === activeTab })}
          </Scene>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
