import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';
import { twJoin } from 'tailwind-merge';

import { CADENCE_RANGES, type IntervalSet } from '@/domain/cadence/cadencePlan';
import { useSetEditor } from '@/screens/cadence/useSetEditor';
import { IconButton } from '@/ui/IconButton';
import { DURATION_FORMAT } from '@/ui/numberFormats';
import { NumberInput } from '@/ui/NumberInput';

import { SetHandle } from './SetHandle';

type SetRowProps = {
  set: IntervalSet;
  index: number;
  isLast: boolean;
  /** Receives the set's id when one of its inputs gains the focus, and `null` when editing ends. */
  onFocusChange: (setId: string | null) => void;
};

export const SetRow = memo(function SetRow({
  set,
  index,
  isLast,
  onFocusChange,
}: SetRowProps): ReactElement {
  const { t } = useTranslation();
  const { changeSet, deleteSet } = useSetEditor();
  const isDragged = useIsActive();
  const number = index + 1;
  const inputProps = {
    variant: 'action',
    className:
      'min-h-11 w-0 flex-1 rounded-full border-[1.5px] border-control bg-control focus:border-foreground',
    onFocus: () => onFocusChange(set.id),
    onEndEditing: () => onFocusChange(null),
  } as const;

  return (
    <View
      className={twJoin(
        'flex-row items-center gap-2 bg-surface py-1 pr-1.5',
        isDragged && 'rounded-tile shadow-lg',
      )}
    >
      <SetHandle index={index} isLast={isLast} />
      <NumberInput
        label={t('cadence.sets.spm', { number })}
        value={set.spm}
        range={CADENCE_RANGES.spm}
        onChange={spm => changeSet(set.id, { spm })}
        testID={`cadence-set-${number}-spm-input`}
        {...inputProps}
      />
      <NumberInput
        label={t('cadence.sets.duration', { number })}
        value={set.durationSec}
        range={CADENCE_RANGES.workSec}
        format={DURATION_FORMAT}
        onChange={durationSec => changeSet(set.id, { durationSec })}
        testID={`cadence-set-${number}-duration-input`}
        {...inputProps}
      />
      <IconButton
        label={t('cadence.sets.delete', { number })}
        icon={Trash}
        variant="plain"
        onPress={() => deleteSet(set.id)}
        testID={`cadence-set-${number}-delete-button`}
      />
    </View>
  );
});
