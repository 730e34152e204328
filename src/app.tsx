import '@/global.css';

import Inter_400Regular from '@assets/fonts/Inter_400Regular.ttf';
import Inter_600SemiBold from '@assets/fonts/Inter_600SemiBold.ttf';
import Inter_700Bold from '@assets/fonts/Inter_700Bold.ttf';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/shell/app-frame';
import { useAppStore } from '@/hooks/use-app-store';
import { RootNavigator } from '@/navigation/root-navigator';
import { PaletteProvider } from '@/providers/palette-provider';
import { ServicesProvider } from '@/providers/services-provider';
import { TextScaleProvider } from '@/providers/text-scale-provider';
import { TranslationProvider } from '@/providers/translation-provider';
import { CrashScreen } from '@/screens/crash-screen';
import { LaunchScreen } from '@/screens/launch-screen';
import type { Services } from '@/services/types';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

function AppContent(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const areSettingsLoaded = useAppStore('settings', (state) => state.isLoaded);
  const areFontsSettled = areFontsLoaded || fontError !== null;

  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {/* Text keeps the font it was first laid out with, so the frame remounts once fonts settle. */}
      <AppFrame key={String(areFontsSettled)}>
        {areFontsSettled && areSettingsLoaded ? <RootNavigator /> : <LaunchScreen />}
      </AppFrame>
    </ErrorBoundary>
  );
}

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ServicesProvider services={services}>
              <TranslationProvider>
                <PaletteProvider>
                  <TextScaleProvider>
                    <AppContent />
                  </TextScaleProvider>
                </PaletteProvider>
              </TranslationProvider>
            </ServicesProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
