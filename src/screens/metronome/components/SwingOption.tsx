import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import {
  STRAIGHT_SWING_PERCENT,
  supportsSwing,
} from '@/domain/metronome/practiceOptions';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { OPTION_ICONS } from '@/screens/metronome/optionIcons';
import { Card } from '@/ui/Card';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';

const TRIPLET_SWING_PERCENT = 67;
/** Straight turns swing off, which is left to the switch. */
const SWING_RANGE = {
  ...METRONOME_RANGES.swingPercent,
  min: STRAIGHT_SWING_PERCENT + 1,
};

export function SwingOption(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const percent = useMetronomeConfig(config => config.swingPercent);
  const isSupported = useMetronomeConfig(supportsSwing);
  const isEnabled = percent > STRAIGHT_SWING_PERCENT;
  return (
    <Card className="py-1">
      <SwitchRow
        icon={OPTION_ICONS.swing}
        label={t('metronome.options.swing.title')}
        description={t(
          `metronome.options.swing.${isSupported ? 'description' : 'unsupported'}`,
        )}
        isChecked={isEnabled}
        onChange={isChecked =>
          updateCurrent({
            swingPercent: isChecked
              ? TRIPLET_SWING_PERCENT
              : STRAIGHT_SWING_PERCENT,
          })
        }
        testID="metronome-swing-switch"
      />
      {isEnabled && (
        <Stepper
          label={t('metronome.options.swing.amount')}
          value={percent}
          range={SWING_RANGE}
          onChange={swingPercent => updateCurrent({ swingPercent })}
          className="pb-2.5"
          testID="metronome-swing"
        />
      )}
    </Card>
  );
}
