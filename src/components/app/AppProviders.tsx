import { useState, type ReactElement, type ReactNode } from 'react';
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
