import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NotificationHint } from '@/components/NotificationHint';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { useIsShortWindow } from '@/screens/run/useIsShortWindow';
import { Screen } from '@/ui/Screen';

import { PhaseBanner } from './PhaseBanner';
import { RunControls } from './RunControls';
import { RunGauge } from './RunGauge';
import { RunHeader } from './RunHeader';
import { RunStats } from './RunStats';
import { StopDialog } from './StopDialog';
import { UnlockButton } from './UnlockButton';

type ActiveRunProps = { plan: CadencePlan };

export function ActiveRun({ plan }: ActiveRunProps): ReactElement {
  const isShort = useIsShortWindow();
  const [isLocked, setIsLocked] = useState(false);
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  const requestStop = (): void => setIsStopDialogOpen(true);

  usePreventRemove(true, () => {
    if (!isLocked) requestStop();
  });

  return (
    <Screen
      testID="run-screen"
      header={
        <RunHeader
          plan={plan}
          isLocked={isLocked}
          onLock={() => setIsLocked(true)}
        />
      }
      footer={
        <View
          className={
            isShort ? 'min-h-22 justify-center' : 'min-h-34 justify-center'
          }
        >
          {isLocked ? (
            <UnlockButton onUnlock={() => setIsLocked(false)} />
          ) : (
            <RunControls onRequestStop={requestStop} />
          )}
        </View>
      }
    >
      <NotificationHint />
      <PhaseBanner />
      <RunGauge plan={plan} isLocked={isLocked} />
      <RunStats plan={plan} />
      {isStopDialogOpen && (
        <StopDialog onClose={() => setIsStopDialogOpen(false)} />
      )}
    </Screen>
  );
}
