import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { usePlayback } from '@/hooks/usePlayback';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

type RunHeaderProps = {
  plan: CadencePlan;
  isLocked: boolean;
  onLock: () => void;
};

export function RunHeader({
  plan,
  isLocked,
  onLock,
}: RunHeaderProps): ReactElement {
  const { t } = useTranslation();
  const setNumber = usePlayback(state => state.position.setNumber);
  const setCount = usePlayback(state => state.position.setCount);
  const modeName = t(`common.modes.cadence.${plan.mode}`);
  const hasSets = setNumber !== null && setCount !== null;
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {plan.name ?? (hasSets ? modeName : t('common.tools.cadence'))}
        </Text>
        <Text role="heading" variant="heading" isTabular testID="run-title">
          {hasSets ? t('run.set', { setNumber, setCount }) : modeName}
        </Text>
      </View>
      {!isLocked && (
        <Button
          label={t('run.lock.lock')}
          icon={Lock}
          size="small"
          variant="surface"
          className="h-14 min-w-24"
          onPress={onLock}
          testID="run-lock-button"
        />
      )}
    </View>
  );
}
