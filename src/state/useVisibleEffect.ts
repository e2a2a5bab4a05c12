import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type EffectCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Runs the memoized `effect` while the screen is focused and the app is in the foreground, and its
 * cleanup when either ends.
 */
export function useVisibleEffect(effect: EffectCallback): void {
  useFocusEffect(
    useCallback(() => {
      let cleanup = AppState.currentState === 'background' ? undefined : effect();
      const subscription = AppState.addEventListener('change', (appState) => {
        cleanup?.();
        cleanup = appState === 'active' ? effect() : undefined;
      });
      return () => {
        subscription.remove();
        cleanup?.();
      };
    }, [effect]),
  );
}
