import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfigSnapshot } from '@/domain/history/configSnapshot';
import { TOOL_TAB_NAMES } from '@/features/sessions/toolTabNames';
import { useApplication } from '@/hooks/useApplication';
import { Button } from '@/ui/Button';

type RepeatButtonProps = { snapshot: ConfigSnapshot };

/** Loads a session's settings and opens its tool. */
export function RepeatButton({ snapshot }: RepeatButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { metronomeConfigs, cadencePlans } = useApplication();

  const repeatSession = (): void => {
    if (snapshot.tool === 'metronome')
      metronomeConfigs.loadSnapshot(snapshot.config);
    else cadencePlans.loadSnapshot(snapshot.plan);
    const screen = TOOL_TAB_NAMES[snapshot.tool];
    navigation.navigate('Tabs', { screen }, { pop: true });
  };

  return (
    <Button
      label={t('session.detail.repeat')}
      accessibilityHint={t('session.detail.repeatHint')}
      icon={Repeat}
      onPress={repeatSession}
      testID="detail-repeat-button"
    />
  );
}
