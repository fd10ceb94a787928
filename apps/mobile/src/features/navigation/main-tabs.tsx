import { MainTabBar } from './main-tab-bar';
import { TabNavigator } from './tab-navigator';
import { TabScenes } from './tab-scenes';

const TAB_NAMES = ['index', 'memories', 'settings'];

export function MainTabs() {
  return (
    <TabNavigator backBehavior="firstRoute">
      <TabScenes preloadedTabs={TAB_NAMES} />
      <MainTabBar />
    </TabNavigator>
  );
}
