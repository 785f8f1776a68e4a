import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { FontScaleProvider } from './components/FontScaleProvider';
import { ToastHost } from './components/Toast';
import { RuntimeContext } from './hooks/runtime';
import { useAppSelector } from './hooks/store';
import { i18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { useAppLinks } from './navigation/useAppLinks';
import { restoreRuntime, type Runtime } from './runtime';
import { ErrorBoundary } from './screens/system/ErrorBoundary';
import { ThemeProvider } from './themes/ThemeProvider';

function ThemedApp(): ReactElement {
  const { colorMode, accent } = useAppSelector(state => state.preferences);
  // Outside the error boundary, whose remount would open the launch URL again.
  useAppLinks();
  return (
    <ThemeProvider mode={colorMode} accent={accent}>
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreRuntime(runtime).finally(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => runtime.sync.observeDevice(), [runtime]);

  // The native launch background shows until the theme and session are known.
  if (!isRestored) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <I18nextProvider i18n={i18n}>
                <FontScaleProvider>
                  <ThemedApp />
                </FontScaleProvider>
              </I18nextProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
