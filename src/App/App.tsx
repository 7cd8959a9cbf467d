import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MakingDialog } from '@/components/making/MakingDialog';
import { StoresContext } from '@/hooks/useStores';
import { Navigator } from '@/navigation/Navigator';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

import { StartUp } from './StartUp';
import { TroubleScreen } from './TroubleScreen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <TroubleScreen
      title="Something went wrong"
      actionLabel="Back to my puzzles"
      onAction={resetErrorBoundary}
    >
      Your words and clues are safe.
    </TroubleScreen>
  );
}

export function App({ services }: { services: Services }) {
  // The stores live above the error boundary, so a crash loses nothing that was typed.
  const [stores] = useState(() => createStores(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <StoresContext value={stores}>
          <StartUp>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={stores.lists.saveNow}>
              <Navigator />
              <MakingDialog />
            </ErrorBoundary>
          </StartUp>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
