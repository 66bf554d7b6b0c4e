import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from '@/ui/Icon';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';

const PERCENT_RANGE = { min: 0, max: 100 };
const PERCENT_STEP = 5;

type VolumeSliderProps = {
  /** In [0, 1]. */
  volume: number;
  onChange: (volume: number) => void;
  className?: string;
  testID: string;
};

export function VolumeSlider({
  volume,
  onChange,
  className,
  testID,
}: VolumeSliderProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(volume * 100);
  const percentText = t('common.percent', { percent });
  return (
    <View className={twJoin('flex-row items-center gap-2.5 px-1.5', className)}>
      <Icon icon={percent === 0 ? VolumeX : Volume2} color="muted" />
      <View className="flex-1">
        <Slider
          label={t('common.volume')}
          value={percent}
          valueText={percentText}
          range={PERCENT_RANGE}
          step={PERCENT_STEP}
          onChange={nextPercent => onChange(nextPercent / 100)}
          testID={testID}
        />
      </View>
      <Text
        variant="micro"
        color="muted"
        isTabular
        aria-hidden
        className="min-w-9 text-right"
      >
        {percentText}
      </Text>
    </View>
  );
}
