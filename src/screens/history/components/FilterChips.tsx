import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  SESSION_FILTERS,
  type SessionFilter,
} from '@/domain/history/sessionList';
import { Chip } from '@/ui/Chip';

type FilterChipsProps = {
  value: SessionFilter;
  onChange: (filter: SessionFilter) => void;
};

export function FilterChips({
  value,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('history.filter.label')}
      className="flex-row flex-wrap gap-1.5"
    >
      {SESSION_FILTERS.map(filter => (
        <Chip
          key={filter}
          role="radio"
          label={t(
            filter === 'all' ? 'history.filter.all' : `common.tools.${filter}`,
          )}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
          testID={`history-filter-${filter}`}
        />
      ))}
    </View>
  );
}
