import { ActivityIndicator } from 'react-native';
import { Screen } from '../../ui/layout/screen';
import { useTheme } from '../../ui/theme';

/** Fills a route, or a tab of one, while its code or its principal loads. */
export function LoadingIndicator() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ flex: 1 }} />;
}

export function LoadingScreen() {
  return (
    <Screen>
      <LoadingIndicator />
    </Screen>
  );
}
