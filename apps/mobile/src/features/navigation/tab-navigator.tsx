import { Navigator, TabRouter } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { runAfterPaint } from '../../ui/run-after-paint';

interface TabSelection {
  activeTab: string;
  selectTab(tabName: string): void;
}

const TabSelectionContext = createContext<TabSelection | null>(null);

export function useTabSelection(): TabSelection {
  const selection = useContext(TabSelectionContext);
  if (!selection) throw new Error('useTabSelection requires a TabNavigator');
  return selection;
}

/** A navigation renders every navigator above it, so the route follows once the tab is drawn. */
function TabSelectionProvider({ children }: PropsWithChildren) {
  const { state, navigation } = Navigator.useContext();
  const [pendingTab, setPendingTab] = useState<string | null>(null);
  const routeTab = state.routeNames[state.index] ?? '';
  if (pendingTab === routeTab) setPendingTab(null);

  // A deferred value would wait for every background render, and each tap restarts those.
  useEffect(() => {
    if (!pendingTab) return undefined;
    return runAfterPaint(() =>
      navigation.dispatch({ type: 'JUMP_TO', payload: { name: pendingTab } }),
    );
  }, [navigation, pendingTab]);

  const activeTab = pendingTab ?? routeTab;
  const selection = useMemo(() => ({ activeTab, selectTab: setPendingTab }), [activeTab]);
  return <TabSelectionContext value={selection}>{children}</TabSelectionContext>;
}

/** Holds no state, because `NavigationContent` may render only together with its navigator. */
function NavigatorContent({ children }: PropsWithChildren) {
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <TabSelectionProvider>{children}</TabSelectionProvider>
    </NavigationContent>
  );
}

interface TabNavigatorProps extends PropsWithChildren {
  /** Where Back leads: to the first tab, or out of the navigator. */
  backBehavior: 'firstRoute' | 'none';
}

/** Makes tabs of the layout's routes. `children` draw the tab bar and `TabScenes`. */
export function TabNavigator({ backBehavior, children }: TabNavigatorProps) {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior }}>
      <NavigatorContent>{children}</NavigatorContent>
    </Navigator>
  );
}
