import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CADENCE_RANGES } from '@/domain/cadence/cadencePlan';
import { useApplication } from '@/hooks/useApplication';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/IconButton';

type CadenceAdjustButtonProps = { deltaSpm: 1 | -1 };

export function CadenceAdjustButton({
  deltaSpm,
}: CadenceAdjustButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const { haptics } = useServices();
  const actionName = deltaSpm === 1 ? 'increment' : 'decrement';
  const limitSpm = CADENCE_RANGES.spm[deltaSpm === 1 ? 'max' : 'min'];
  const isAtLimit = usePlayback(state => state.position.rate === limitSpm);
  return (
    <IconButton
      label={t(`ui.${actionName}`, { label: t('common.rateUnits.cadence') })}
      icon={deltaSpm === 1 ? Plus : Minus}
      size="medium"
      className="min-h-14 min-w-14"
      disabled={isAtLimit}
      onPress={() => {
        haptics.playSelection();
        playback.adjustCadence(deltaSpm);
      }}
      testID={`run-spm-${actionName}-button`}
    />
  );
}
