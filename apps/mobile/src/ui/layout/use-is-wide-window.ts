import { MAX_CONTENT_WIDTH } from '@potluck/theme/tokens';
import { useWindowDimensions } from 'react-native';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width > MAX_CONTENT_WIDTH;
}
