import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BeatFlash } from '@/components/BeatFlash';
import { NoticeToasts } from '@/features/notices/NoticeToasts';
import { useApplication } from '@/hooks/useApplication';
import { shouldShowRun } from '@/screens/run/endedRuns';
import { OverlayHost } from '@/ui/OverlayHost';
import { ToastProvider } from '@/ui/toast/ToastProvider';
import { ToastStack } from '@/ui/toast/ToastStack';

import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

/** Android can mount the root again around a run, because it keeps the process. */
const RUN_STATE: InitialState = {
  routes: [{ name: 'Tabs', params: { screen: 'Cadence' } }, { name: 'Run' }],
};

/** The screens, and above them the sheets, dialogs, toasts and the flash. */
export function AppNavigator(): ReactElement {
  const { playbackStore } = useApplication();
  return (
    <NavigationContainer
      initialState={
        shouldShowRun(playbackStore.getState()) ? RUN_STATE : undefined
      }
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <ToastProvider>
        <OverlayHost>
          <RootStack />
          <ToastStack toastType="result" />
        </OverlayHost>
        {/* Above the sheets and dialogs, whose own writes can fail. */}
        <ToastStack toastType="error" />
        <NoticeToasts />
      </ToastProvider>
      <BeatFlash />
    </NavigationContainer>
  );
}
