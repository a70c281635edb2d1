import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { PreferencesProvider } from './components/PreferencesProvider';
import { DialogProvider } from './components/ui/Dialog';
import { ErrorState } from './components/ui/EmptyState';
import { ScrollScreen } from './components/ui/Screen';
import { ToastProvider } from './components/ui/Toast';
import { fontSources } from './config/fonts';
import { RuntimeContext, RuntimeManagerContext, ServicesContext } from './hooks/useRuntime';
import { TodayContext, useMidnightRollover } from './hooks/useToday';
import { DeepLinkProvider } from './navigation/deepLinks';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime/openRuntime';
import { createRuntimeManager } from './runtime/runtimeManager';
import type { Services } from './services/types';

export function App({ services }: { services: Services }) {
  const [runtimeManager] = useState(() => createRuntimeManager(services));
  const runtimeState = useSyncExternalStore(runtimeManager.subscribe, runtimeManager.getState);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = (areFontsLoaded || fontError !== null) && runtimeState.status !== 'opening';

  useEffect(() => {
    void runtimeManager.open();
    return () => void runtimeManager.close();
  }, [runtimeManager]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <RuntimeManagerContext value={runtimeManager}>
              <DeepLinkProvider>
                {runtimeState.status === 'open' ? (
                  <AccountRoot
                    key={runtimeState.runtime.accountId}
                    runtime={runtimeState.runtime}
                  />
                ) : (
                  <ScrollScreen>
                    <ErrorState
                      error={{ code: 'storage_read_failed' }}
                      onRetry={runtimeManager.open}
                    />
                  </ScrollScreen>
                )}
              </DeepLinkProvider>
            </RuntimeManagerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AccountRoot({ runtime }: { runtime: Runtime }) {
  const today = useMidnightRollover();
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <PreferencesProvider>
          <TodayContext value={today}>
            <ToastProvider>
              <DialogProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </DialogProvider>
            </ToastProvider>
          </TodayContext>
        </PreferencesProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
