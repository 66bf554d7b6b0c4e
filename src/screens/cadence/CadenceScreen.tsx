import { useState, type ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

import { CadenceDial } from './components/CadenceDial';
import { CadenceFinderRow } from './components/CadenceFinderRow';
import { CadenceHeader } from './components/CadenceHeader';
import { FixedIntervalPanel } from './components/FixedIntervalPanel';
import { ModeSelector } from './components/ModeSelector';
import { OptionChips } from './components/OptionChips';
import { OptionsSheet } from './components/OptionsSheet';
import { PlanSummaryCard } from './components/PlanSummaryCard';
import { RampPanel } from './components/RampPanel';
import { SetList } from './components/SetList';
import { SoundRow } from './components/SoundRow';
import { StartButton } from './components/StartButton';
import { TimedPanel } from './components/TimedPanel';
import { useCurrentPlan } from './useCurrentPlan';

export function CadenceScreen(): ReactElement {
  const { mode } = useCurrentPlan().plan;
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const openOptions = (): void => setIsOptionsOpen(true);
  const hasSetList = mode === 'customInterval';
  return (
    <Screen
      testID="cadence-screen"
      header={<CadenceHeader onOpenOptions={openOptions} />}
      footer={<StartButton />}
      isScrollable={!hasSetList}
    >
      {hasSetList ? (
        <SetList
          header={
            <>
              <ModeSelector />
              <PlanSummaryCard />
            </>
          }
          footer={
            <>
              <SoundRow />
              <OptionChips onPress={openOptions} />
            </>
          }
        />
      ) : (
        <>
          <ModeSelector />
          <CadenceDial />
          {mode === 'timed' && <TimedPanel />}
          {mode === 'fixedInterval' && <FixedIntervalPanel />}
          {mode === 'ramp' && <RampPanel />}
          <PlanSummaryCard />
          <SoundRow />
          <OptionChips onPress={openOptions} />
          <CadenceFinderRow />
        </>
      )}
      <OptionsSheet
        isOpen={isOptionsOpen}
        onClose={() => setIsOptionsOpen(false)}
      />
    </Screen>
  );
}
