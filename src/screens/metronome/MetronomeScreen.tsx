import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationHint } from '@/components/NotificationHint';
import type { MetronomeMode } from '@/domain/metronome/metronomeConfig';
import { PresetsButton } from '@/features/presets/PresetsButton';
import { useApplication } from '@/hooks/useApplication';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { Separator } from '@/ui/Separator';
import { Sheet } from '@/ui/Sheet';

import { BeatRow } from './components/BeatRow';
import { Counters } from './components/Counters';
import { GapTrainerOption } from './components/GapTrainerOption';
import { LoopPanel } from './components/LoopPanel';
import { MeasureLimitOption } from './components/MeasureLimitOption';
import { MetronomeVolume } from './components/MetronomeVolume';
import { ModeSelector } from './components/ModeSelector';
import { OptionChips } from './components/OptionChips';
import { PolyLanes } from './components/PolyLanes';
import { PolyPanel } from './components/PolyPanel';
import { RampPanel } from './components/RampPanel';
import { SetlistBar } from './components/SetlistBar';
import { SettingTiles } from './components/SettingTiles';
import { SwingOption } from './components/SwingOption';
import { TempoDial } from './components/TempoDial';
import { TransportControls } from './components/TransportControls';
import { describePreset } from './describePreset';
import { useMetronomeConfig } from './useMetronomeConfig';

const MODE_PANELS: Record<MetronomeMode, ComponentType | null> = {
  regular: null,
  practiceRamp: RampPanel,
  countdownRamp: RampPanel,
  poly: PolyPanel,
  loopFermata: LoopPanel,
};

export function MetronomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { metronomeConfigs } = useApplication();
  const mode = useMetronomeConfig(config => config.mode);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const openOptions = (): void => setIsOptionsOpen(true);
  const ModePanel = MODE_PANELS[mode];

  return (
    <Screen
      testID="metronome-screen"
      header={
        <ScreenTitle title={t('common.tools.metronome')}>
          <IconButton
            label={t('metronome.options.title')}
            icon={SlidersHorizontal}
            variant="surface"
            onPress={openOptions}
            testID="metronome-options-button"
          />
          <PresetsButton
            tool="metronome"
            workflow={metronomeConfigs}
            describePreset={preset => describePreset(t, preset)}
          />
        </ScreenTitle>
      }
      footer={<TransportControls />}
    >
      <NotificationHint />
      <ModeSelector />
      <SetlistBar />
      <OptionChips onPress={openOptions} />
      <Card className="grow pt-3.5">
        {mode === 'poly' ? <PolyLanes /> : <BeatRow />}
        <View className="grow justify-center py-2">
          <TempoDial />
        </View>
        <Separator />
        <Counters />
      </Card>
      {ModePanel && <ModePanel />}
      <SettingTiles />
      <MetronomeVolume />
      <Sheet
        isOpen={isOptionsOpen}
        onClose={() => setIsOptionsOpen(false)}
        title={t('metronome.options.title')}
        testID="metronome-options-sheet"
      >
        <MeasureLimitOption />
        <GapTrainerOption />
        <SwingOption />
      </Sheet>
    </Screen>
  );
}
