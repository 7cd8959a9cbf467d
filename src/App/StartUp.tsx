import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { useStores } from '@/hooks/useStores';

import { TroubleScreen } from './TroubleScreen';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored lists are in. */
export function StartUp({ children }: { children: ReactNode }) {
  const { start } = useStores();
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_800ExtraBold,
  });
  const [storage, setStorage] = useState<'loading' | 'ready' | 'failed'>('loading');
  const isLoading = storage === 'loading' || !(hasFonts || fontError);

  useEffect(() => {
    if (storage !== 'loading') return;
    start().then(
      () => setStorage('ready'),
      () => setStorage('failed'),
    );
  }, [start, storage]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <Screen />;
  if (storage === 'ready') return children;
  return (
    <TroubleScreen
      title="Couldn't open your puzzles"
      actionLabel="Try again"
      onAction={() => setStorage('loading')}
    >
      Nothing was deleted. If this keeps happening, free up some storage and restart the device.
    </TroubleScreen>
  );
}
