import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CADENCE_RANGES, type IntervalSet } from '@/domain/cadence/cadencePlan';
import { canAddSet } from '@/domain/cadence/setListEdits';
import { useSetEditor } from '@/screens/cadence/useSetEditor';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

type SetListFooterProps = { sets: readonly IntervalSet[] };

/** The bottom of the set list's card. */
export function SetListFooter({ sets }: SetListFooterProps): ReactElement {
  const { t } = useTranslation();
  const { addSet } = useSetEditor();
  return (
    <View className="rounded-b-card bg-surface px-4 pt-2 pb-4">
      {canAddSet(sets) ? (
        <Button
          label={t('cadence.sets.add')}
          icon={Plus}
          size="small"
          variant="accentSoft"
          onPress={addSet}
          testID="cadence-add-set-button"
        />
      ) : (
        <Text
          variant="caption"
          color="muted"
          className="py-2 text-center"
          testID="cadence-set-limit-hint"
        >
          {t('cadence.sets.limit', { max: CADENCE_RANGES.setCount.max })}
        </Text>
      )}
    </View>
  );
}
