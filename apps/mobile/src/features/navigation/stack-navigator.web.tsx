import { StackRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Scene } from './scene';

function BrowserStack(props: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isHidden={index !== state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </NavigationContent>
  );
}

/**
 * Covered screens keep their layout. expo-router's `Stack` gives them `display: none`, under which
 * FlashList measures every row as 0 high, and then mounts all rows.
 */
export const StackNavigator = withLayoutContext(BrowserStack);
