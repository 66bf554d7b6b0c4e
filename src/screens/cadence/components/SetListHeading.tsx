import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';

type SetListHeadingProps = { hasSets: boolean };

/** The top of the set list's card: the column titles, or the empty state. */
export function SetListHeading({ hasSets }: SetListHeadingProps): ReactElement {
  const { t } = useTranslation();
  if (!hasSets) {
    return (
      <View className="rounded-t-card bg-surface px-4 pt-2">
        <EmptyState
          icon={ListOrdered}
          title={t('cadence.sets.emptyTitle')}
          message={t('cadence.errors.setsMissing')}
        />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="flex-row gap-2 rounded-t-card bg-surface pt-3.5 pr-14.5 pb-1"
    >
      <Text variant="micro" color="muted" className="w-16 pl-4">
        {t('cadence.sets.numberColumn')}
      </Text>
      <Text variant="micro" color="muted" className="flex-1 text-center">
        {t('common.rateUnits.cadence')}
      </Text>
      <Text variant="micro" color="muted" className="flex-1 text-center">
        {t('cadence.sets.durationColumn')}
      </Text>
    </View>
  );
}
