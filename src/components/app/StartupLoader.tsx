import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { fontFiles } from '../../assets/fonts';
import { useProgressStore } from '../../state/stores';

type Props = { children: ReactNode };

/** Keeps the splash screen up until the font and the stored progress have loaded or failed. */
export function StartupLoader({ children }: Props): ReactNode {
  const [isFontLoaded, fontError] = useFonts(fontFiles);
  const isProgressLoaded = useProgressStore((state) => state.isLoaded);
  const loadProgress = useProgressStore((state) => state.loadProgress);
  const isReady = isProgressLoaded && (isFontLoaded || fontError !== null);

  useEffect(() => {
    void loadProgress();
  }, [loadProgress]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
