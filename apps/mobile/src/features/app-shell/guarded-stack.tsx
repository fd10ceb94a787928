import { StackNavigator } from '../navigation/stack-navigator';
import { RouteGuard } from './route-guard';

/**
 * This route is a `GuardedStack` of its own. expo-router tells two events apart only in a route
 * named exactly `[eventId]`; without that layout, a link to one event would keep another open.
 */
const NESTED_STACK_ROUTE_NAME = 'events';

export function GuardedStack() {
  return (
    <StackNavigator
      screenLayout={({ route, children }) =>
        route.name === NESTED_STACK_ROUTE_NAME ? (
          children
        ) : (
          <RouteGuard route={route}>{children}</RouteGuard>
        )
      }
    />
  );
}
