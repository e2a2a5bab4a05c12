import type { ComponentType, ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/components/app/AppProviders';
import { RenderErrorBoundary } from './src/components/app/RenderErrorBoundary';
import { StartupLoader } from './src/components/app/StartupLoader';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';

type Props = { services: Services; InsetsProvider?: ComponentType<{ children: ReactNode }> };

export function App({ services, InsetsProvider = SafeAreaProvider }: Props): ReactElement {
  return (
    <InsetsProvider>
      <AppProviders services={services}>
        <StartupLoader>
          <RenderErrorBoundary>
            <RootNavigator />
          </RenderErrorBoundary>
        </StartupLoader>
      </AppProviders>
    </InsetsProvider>
  );
}
