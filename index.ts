// Hermes lacks crypto.getRandomValues, which uuid needs. This import must come first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
