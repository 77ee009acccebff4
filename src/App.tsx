import type {ReactElement, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {type Metrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {SnackbarProvider} from './components/Snackbar';
import type {AppRuntime} from './features/runtime/appRuntime';
import {selectTranslator} from './features/settings/selectTranslator';
import {useAppSelector} from './features/store/hooks';
import {ServicesContext} from './features/store/ServicesContext';
import {TranslatorContext} from './i18n/TranslatorContext';
import {AppNavigation} from './navigation/AppNavigation';
import {ErrorBoundary} from './scenes/crash/ErrorBoundary';
import {StartupScene} from './scenes/startup';

interface AppProps {
  runtime: AppRuntime;
  /** The safe-area insets for the first render. */
  initialMetrics?: Metrics | null;
}

export function App({runtime, initialMetrics}: AppProps): ReactElement {
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <TranslatorProvider>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary crashReporter={runtime.services.crashReporter}>
              <StartupScene runtime={runtime}>
                <SnackbarProvider>
                  <AppNavigation />
                </SnackbarProvider>
              </StartupScene>
            </ErrorBoundary>
          </SafeAreaProvider>
        </TranslatorProvider>
      </ServicesContext>
    </Provider>
  );
}

function TranslatorProvider({children}: {children: ReactNode}): ReactElement {
  const translator = useAppSelector(selectTranslator);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
