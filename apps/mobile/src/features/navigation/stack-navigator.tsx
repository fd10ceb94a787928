import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export function StackNavigator(
  props: Pick<ComponentProps<typeof Stack>, 'initialRouteName' | 'screenLayout'>,
) {
  return <Stack screenOptions={{ headerShown: false }} {...props} />;
}
