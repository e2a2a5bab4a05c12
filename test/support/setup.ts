import { Animated, Dimensions } from 'react-native';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const { timing, spring } = Animated;

// React's development build captures a stack per element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 12;

beforeEach(() => {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

  // A native-driver animation never updates rendered styles in Jest; the JS driver follows timers.
  jest
    .spyOn(Animated, 'timing')
    .mockImplementation((value, config) => timing(value, { ...config, useNativeDriver: false }));
  jest
    .spyOn(Animated, 'spring')
    .mockImplementation((value, config) => spring(value, { ...config, useNativeDriver: false }));
});
