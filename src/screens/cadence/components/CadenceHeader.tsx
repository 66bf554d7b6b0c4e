import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCadencePhases } from '@/domain/cadence/cadencePhases';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { summarizePlan } from '@/domain/cadence/planSummary';
import type { PresetDescription } from '@/features/presets/PresetRow';
import { PresetsButton } from '@/features/presets/PresetsButton';
import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';
import { useLocale } from '@/hooks/useLocale';
import { selectLoadedPreset } from '@/stores/presetStore';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { Text } from '@/ui/Text';

type CadenceHeaderProps = { onOpenOptions: () => void };

export function CadenceHeader({
  onOpenOptions,
}: CadenceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const { cadencePlans } = useApplication();
  const planName = useForegroundStore(
    cadencePlans.store,
    state => selectLoadedPreset(state)?.name,
  );

  const describePlan = (plan: CadencePlan): PresetDescription => {
    const modeName = t(`common.modes.cadence.${plan.mode}`);
    const { totalSec } = summarizePlan(plan);
    return {
      rate: listCadencePhases(plan)[0]?.rate ?? plan.targetSpm,
      summary:
        totalSec === null
          ? modeName
          : `${modeName} · ${formatDuration(totalSec)}`,
    };
  };

  return (
    <View>
      <ScreenTitle title={t('common.tools.cadence')}>
        <IconButton
          label={t('cadence.options.title')}
          icon={SlidersHorizontal}
          variant="surface"
          onPress={onOpenOptions}
          testID="cadence-options-button"
        />
        <PresetsButton
          tool="cadence"
          workflow={cadencePlans}
          describePreset={describePlan}
        />
      </ScreenTitle>
      {planName !== undefined && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Bookmark} color="accent-text" size={14} isFilled />
          <Text
            variant="label"
            color="accent-text"
            numberOfLines={1}
            className="shrink"
            testID="cadence-plan-name"
          >
            {planName}
          </Text>
        </View>
      )}
    </View>
  );
}
