import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const updateVisibility = () => setIsVisible(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', updateVisibility);
      updateVisibility();
      return () => {
        subscription.remove();
        setIsVisible(false);
      };
    }, []),
  );
  return isVisible;
}
