import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MixAudioSwitch } from '@/components/MixAudioSwitch';
import { START_COUNTDOWNS_SEC } from '@/domain/cadence/cadencePlan';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { ListSection } from '@/ui/ListSection';
import { RowContent } from '@/ui/RowContent';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

type OptionsSheetProps = { isOpen: boolean; onClose: () => void };

export function OptionsSheet(sheetProps: OptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { plan, updatePlan } = useCurrentPlan();
  return (
    <Sheet
      title={t('cadence.options.title')}
      testID="cadence-options-sheet"
      {...sheetProps}
    >
      <ListSection>
        <MixAudioSwitch />
        <SwitchRow
          icon={BellRing}
          label={t('cadence.options.restEndTicks')}
          description={t('cadence.options.restEndTicksDescription')}
          isChecked={plan.hasRestEndTicks}
          onChange={hasRestEndTicks => updatePlan({ hasRestEndTicks })}
          testID="cadence-rest-ticks-switch"
        />
        <View className="gap-1 pb-3.5">
          <RowContent
            icon={Timer}
            label={t('cadence.options.countdown')}
            description={t('cadence.options.countdownDescription')}
          />
          <SegmentedControl
            label={t('cadence.options.countdown')}
            options={START_COUNTDOWNS_SEC.map(seconds => ({
              value: seconds,
              label:
                seconds === 0
                  ? t('cadence.options.countdownOff')
                  : t('common.duration.seconds', { seconds }),
            }))}
            value={plan.startCountdownSec}
            onChange={startCountdownSec => updatePlan({ startCountdownSec })}
            testID="cadence-countdown"
          />
        </View>
      </ListSection>
    </Sheet>
  );
}
