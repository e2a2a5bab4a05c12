// react-native-web reads requestIdleCallback when it loads. This import must come first.
import './browserSetup';

import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createInsetsProvider } from './createInsetsProvider';
import { createPreviewServices } from './createPreviewServices';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const services = await createPreviewServices(parameters);
  const InsetsProvider = createInsetsProvider(parameters.get('insets') ?? '0,0');
  registerRootComponent(() => <App services={services} InsetsProvider={InsetsProvider} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
});
