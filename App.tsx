import {useEffect, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {getRuntime} from './src/appRuntime';
import {DataDeletedToast} from './src/features/auth/DataDeletedToast';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {AppDependencies} from './src/ports/AppDependencies';
import {ServicesContext} from './src/services/ServicesContext';
import {ErrorBoundary} from './src/shared/components/ErrorBoundary';
import {DialogHost} from './src/shared/dialog/DialogHost';
import {ToastHost} from './src/shared/dialog/ToastHost';
import {NativeViewsContext} from './src/shared/NativeViewsContext';
import {DARK_PALETTE, LIGHT_PALETTE} from './src/shared/theme/palette';
import {ThemeContext} from './src/shared/theme/ThemeContext';

export function App({dependencies}: {dependencies: AppDependencies}): ReactElement {
  const {i18n, host} = getRuntime(dependencies);
  const {services, generation} = useStore(host.current);
  const theme = useStore(services.settings, settings => settings.theme);
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';

  useEffect(() => host.start(), [host]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
          <NativeViewsContext value={dependencies.views}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ToastHost>
              <DataDeletedToast host={host} />
              <ServicesContext key={generation} value={services}>
                <ErrorBoundary>
                  <DialogHost>
                    <RootNavigator />
                  </DialogHost>
                </ErrorBoundary>
              </ServicesContext>
            </ToastHost>
          </NativeViewsContext>
        </ThemeContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
