import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  listCadenceSuggestions,
  measureCadence,
} from '@/domain/cadence/cadenceSuggestions';
import { appendTap } from '@/domain/tapTempo';
import { useServices } from '@/services/ServicesContext';
import { Text } from '@/ui/Text';

import { SuggestionButton } from './SuggestionButton';
import { TapPad } from './TapPad';

type CadenceFinderProps = { onPick: (spm: number) => void };

export function CadenceFinder({ onPick }: CadenceFinderProps): ReactElement {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const measuredSpm = measureCadence(tapTimesMs);

  const recordTap = (): void => {
    const timeMs = clock.getMonotonicMs();
    haptics.playSelection();
    setTapTimesMs(current => appendTap(current, timeMs));
  };

  return (
    <>
      <TapPad
        tapCount={tapTimesMs.length}
        measuredSpm={measuredSpm}
        onTap={recordTap}
      />
      <Text variant="caption" color="muted" className="mt-1 px-1.5">
        {t('cadence.finder.pick')}
      </Text>
      <View className="flex-row gap-2">
        {listCadenceSuggestions(measuredSpm).map(suggestion => (
          <SuggestionButton
            key={suggestion.increasePercent}
            suggestion={suggestion}
            onPick={onPick}
          />
        ))}
      </View>
    </>
  );
}
