import { useDeferredChunk } from '../app-shell/deferred-chunk';
import { MainTabBar } from './main-tab-bar';
import { TabNavigator } from './tab-navigator';
import { TabScenes } from './tab-scenes';

const TAB_NAMES = ['index', 'memories', 'settings'];

export function MainTabs() {
  // Mounted any earlier, the hidden tabs would render in one blocking task as the chunk arrives.
  const preloadedTabs = useDeferredChunk() ? TAB_NAMES : [];
  return (
    <TabNavigator backBehavior="firstRoute">
      <TabScenes preloadedTabs={preloadedTabs} />
      <MainTabBar />
    </TabNavigator>
  );
}
