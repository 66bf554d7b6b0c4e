import BellRing from 'lucide-react-native/icons/bell-ring';
import Headphones from 'lucide-react-native/icons/headphones';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCadencePhases } from '@/domain/cadence/cadencePhases';
import { useSettings } from '@/hooks/useSettings';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { OptionChipRow } from '@/ui/OptionChipRow';

type OptionChipsProps = { onPress: () => void };

/** One chip for each option that affects the current plan. */
export function OptionChips({ onPress }: OptionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { plan } = useCurrentPlan();
  const isMixing = useSettings(settings => settings.mixWithOtherAudio);
  const hasRest = listCadencePhases(plan).some(
    ({ phaseType }) => phaseType === 'rest',
  );
  const chips = [
    {
      testID: 'cadence-mix-chip',
      isActive: isMixing,
      icon: Headphones,
      label: t('cadence.options.mixChip'),
    },
    {
      testID: 'cadence-rest-ticks-chip',
      isActive: plan.hasRestEndTicks && hasRest,
      icon: BellRing,
      label: t('cadence.options.restEndTicksChip'),
    },
    {
      testID: 'cadence-countdown-chip',
      isActive: plan.startCountdownSec > 0,
      icon: Timer,
      label: t('cadence.options.countdownChip', {
        seconds: plan.startCountdownSec,
      }),
    },
  ].filter(({ isActive }) => isActive);
  return <OptionChipRow chips={chips} onPress={onPress} />;
}
