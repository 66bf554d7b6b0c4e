import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { validateCadencePlan } from '@/domain/cadence/validateCadencePlan';
import { useApplication } from '@/hooks/useApplication';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Button } from '@/ui/Button';
import { commitPendingInput } from '@/ui/pendingInput';

export function StartButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startCadence, playbackStore } = useApplication();
  const { plan } = useCurrentPlan();

  const startRun = (): void => {
    Keyboard.dismiss();
    startCadence();
    // The number committed by this press can have made the plan invalid.
    if (playbackStore.getState().tool === 'cadence') navigation.navigate('Run');
  };

  return (
    // A disabled Start gets no press, which would commit the number that corrects the plan.
    <View onTouchStart={commitPendingInput}>
      <Button
        label={t('cadence.start')}
        icon={Play}
        isIconFilled
        disabled={validateCadencePlan(plan).length > 0}
        onPress={startRun}
        testID="cadence-start-button"
      />
    </View>
  );
}
