import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { twJoin } from 'tailwind-merge';

import type { CadenceSuggestion } from '@/domain/cadence/cadenceSuggestions';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type SuggestionButtonProps = {
  suggestion: CadenceSuggestion;
  onPick: (spm: number) => void;
};

export function SuggestionButton({
  suggestion: { increasePercent, spm },
  onPick,
}: SuggestionButtonProps): ReactElement {
  const { t } = useTranslation();
  const label =
    increasePercent === 0
      ? t('cadence.finder.sameRate')
      : t('cadence.finder.increase', { percent: increasePercent });
  const isAvailable = spm !== null;
  return (
    <Pressable
      aria-label={
        isAvailable
          ? t('cadence.finder.suggestion', { rate: spm, label })
          : label
      }
      disabled={!isAvailable}
      onPress={() => isAvailable && onPick(spm)}
      testID={`cadence-finder-plus-${increasePercent}-button`}
      className={twJoin(
        'flex-1 items-center rounded-tile px-1 py-3',
        isAvailable ? 'bg-surface shadow-card' : 'bg-track',
      )}
    >
      <Text
        variant="stat"
        color={isAvailable ? 'foreground' : 'muted'}
        isTabular
      >
        {spm ?? '–'}
      </Text>
      <Text
        variant="dense"
        color={isAvailable ? 'accent-text' : 'muted'}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
