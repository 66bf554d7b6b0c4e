import './global.css';

import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { getApplication } from '@/application/Application';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LocaleProvider } from '@/components/LocaleProvider';
import { PlaybackDriver } from '@/components/PlaybackDriver';
import { ApplicationContext } from '@/hooks/useApplication';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactElement {
  const application = getApplication(services);
  return (
    <ServicesContext value={services}>
      <ApplicationContext value={application}>
        <LocaleProvider i18n={application.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <PlaybackDriver />
                  <AppNavigator />
                </ErrorBoundary>
              </HeroUINativeProviderRaw>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LocaleProvider>
      </ApplicationContext>
    </ServicesContext>
  );
}
