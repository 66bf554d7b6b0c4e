import BellRing from 'lucide-react-native/icons/bell-ring';
import Headphones from 'lucide-react-native/icons/headphones';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCadencePhases } from '@/domain/cadence/cadencePhases';
import { useSettings } from '@/hooks/useSettings';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Button } from '@/ui/Button';

type OptionChipsProps = { onPress: () => void };

/** One chip for each option that affects the current plan. */
export function OptionChips({
  onPress,
}: OptionChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { plan } = useCurrentPlan();
  const isMixing = useSettings(settings => settings.mixWithOtherAudio);
  const hasRest = listCadencePhases(plan).some(
    ({ phaseType }) => phaseType === 'rest',
  );
  const chips = [
    {
      name: 'mix',
      isActive: isMixing,
      icon: Headphones,
      label: t('cadence.options.mixChip'),
    },
    {
      name: 'rest-ticks',
      isActive: plan.hasRestEndTicks && hasRest,
      icon: BellRing,
      label: t('cadence.options.restEndTicksChip'),
    },
    {
      name: 'countdown',
      isActive: plan.startCountdownSec > 0,
      icon: Timer,
      label: t('cadence.options.countdownChip', {
        seconds: plan.startCountdownSec,
      }),
    },
  ].filter(({ isActive }) => isActive);
  if (chips.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {chips.map(({ name, icon, label }) => (
        <Button
          key={name}
          label={label}
          icon={icon}
          size="small"
          variant="accentSoft"
          className="max-w-full"
          onPress={onPress}
          testID={`cadence-${name}-chip`}
        />
      ))}
    </View>
  );
}
