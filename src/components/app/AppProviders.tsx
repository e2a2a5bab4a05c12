import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../../services/Services';
import { ServicesContext } from '../../services/ServicesContext';
import { createStores, StoresContext } from '../../state/stores';
import { ResponsiveMetricsProvider } from '../../theme/responsiveMetrics';
import { createDoubleTapDetector, DoubleTapDetectorContext } from '../controls/doubleTapDetector';
import { ReducedMotionProvider } from '../motion/ReducedMotionProvider';

type Props = { services: Services; children: ReactNode };

/** Creates the state of one `App` instance. No state lives at module level. */
export function AppProviders({ services, children }: Props): ReactElement {
  const [stores] = useState(() => createStores(services));
  const [doubleTapDetector] = useState(() => createDoubleTapDetector());

  // The system may end a backgrounded app, which would lose its failed writes.
  useEffect(() => {
    const { retryFailedCalls } = stores.progress.getState();
    const subscription = AppState.addEventListener('change', retryFailedCalls);
    return () => subscription.remove();
  }, [stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <DoubleTapDetectorContext value={doubleTapDetector}>
          <ResponsiveMetricsProvider>
            <ReducedMotionProvider>{children}</ReducedMotionProvider>
          </ResponsiveMetricsProvider>
        </DoubleTapDetectorContext>
      </StoresContext>
    </ServicesContext>
  );
}
