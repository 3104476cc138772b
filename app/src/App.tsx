import '../global.css';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native';
import { type ComponentProps, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { FONT_ASSETS } from '@/components/theme/fonts';
import { SystemBars } from '@/components/theme/SystemBars';
import { ModulesContext } from '@/modules';
import { MODULES } from '@/modules/list';
import { SessionGate } from '@/navigation/SessionGate';
import { ServicesProvider } from '@/stores/ServicesProvider';
import { useSession } from '@/stores/session';

// The bottom inset keeps a toast clear of the tab bar and of a screen's footer button.
const HERO_UI_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  toast: { insets: { bottom: 112, left: 16, right: 16 } },
};

type AppProps = Omit<ComponentProps<typeof ServicesProvider>, 'children'>;

export function App({ device, config }: AppProps) {
  function handleRenderError(error: unknown) {
    hideSplashScreen();
    device.crashReporter.reportError(error);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider device={device} config={config}>
            <DoubleTapGuard>
              <HeroUINativeProvider config={HERO_UI_CONFIG}>
                <ErrorBoundary onError={handleRenderError}>
                  <ModulesContext value={MODULES}>
                    <AppContent />
                  </ModulesContext>
                </ErrorBoundary>
                <SystemBars />
              </HeroUINativeProvider>
            </DoubleTapGuard>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const session = useSession();
  const isReady = (hasLoadedFonts || fontError !== null) && session.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return <View className="flex-1 bg-background">{isReady && <SessionGate />}</View>;
}
