import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BeatFlash } from '@/components/BeatFlash';
import { NoticeToasts } from '@/features/notices/NoticeToasts';
import { OverlayHost } from '@/ui/OverlayHost';
import { ToastProvider } from '@/ui/toast/ToastProvider';

import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

/** The screens, and above them the sheets, dialogs, toasts and the flash. */
export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <ToastProvider>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
        <NoticeToasts />
      </ToastProvider>
      <BeatFlash />
    </NavigationContainer>
  );
}
