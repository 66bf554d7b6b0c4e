import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldGrid } from '@/ui/FieldGrid';
import { INTEGER_FORMAT, type NumberFormat } from '@/ui/numberFormats';
import { Stepper } from '@/ui/Stepper';

const ENDLESS_FORMAT: NumberFormat = {
  ...INTEGER_FORMAT,
  formatValue: () => '∞',
};
const FALLBACK_REPEAT_COUNT = 4;

export function LoopPanel(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const measureCount = useMetronomeConfig(config => config.loopMeasures);
  const fermataLengthSec = useMetronomeConfig(config => config.fermataSec);
  const repeatCount = useMetronomeConfig(config => config.loopRepeats);
  // The count that switching Endless off returns to.
  const [lastRepeatCount, setLastRepeatCount] = useState(FALLBACK_REPEAT_COUNT);
  const isEndless = repeatCount === null;
  if (!isEndless && repeatCount !== lastRepeatCount)
    setLastRepeatCount(repeatCount);

  return (
    <Card className="py-3">
      <FieldGrid>
        <Stepper
          label={t('metronome.loop.phraseLength')}
          value={measureCount}
          range={METRONOME_RANGES.loopMeasures}
          onChange={loopMeasures => updateCurrent({ loopMeasures })}
          testID="metronome-loop-measures"
        />
        <Stepper
          label={t('metronome.loop.fermataLength')}
          value={fermataLengthSec}
          range={METRONOME_RANGES.fermataSec}
          onChange={fermataSec => updateCurrent({ fermataSec })}
          testID="metronome-fermata"
        />
        <Stepper
          label={t('metronome.loop.repeats')}
          value={lastRepeatCount}
          range={METRONOME_RANGES.loopRepeats}
          format={isEndless ? ENDLESS_FORMAT : INTEGER_FORMAT}
          onChange={loopRepeats => updateCurrent({ loopRepeats })}
          disabled={isEndless}
          testID="metronome-loop-repeats"
        />
        <Button
          label={t('metronome.loop.endless')}
          icon={InfinityIcon}
          size="small"
          variant={isEndless ? 'inverse' : 'control'}
          role="switch"
          aria-checked={isEndless}
          onPress={() =>
            updateCurrent({ loopRepeats: isEndless ? lastRepeatCount : null })
          }
          testID="metronome-endless-button"
        />
      </FieldGrid>
    </Card>
  );
}
