import type { ComponentType, ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

/** Stands in for a phone's notch and home bar. `parameter` has the format `top,bottom`. */
export function createInsetsProvider(parameter: string): ComponentType<{ children: ReactNode }> {
  const [top, bottom = 0] = parameter.split(',').map(Number);
  const insets = { top, bottom, left: 0, right: 0 };

  return function InsetsProvider({ children }) {
    return (
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaProvider>
    );
  };
}
