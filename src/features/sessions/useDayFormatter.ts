import { parseISO } from 'date-fns/parseISO';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toDayIndex, type LocalDate } from '@/domain/history/localDate';
import { useLocale } from '@/hooks/useLocale';

/** Beyond this, a date without its year could be taken for a recent one. */
const MAX_DAYS_WITHOUT_YEAR = 300;

/** Returns a function that gives "Today", "Yesterday" or the date. */
export function useDayFormatter(
  today: LocalDate,
  style: 'dayMonth' | 'weekdayDayMonth' = 'dayMonth',
): (localDate: LocalDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  return useCallback(
    localDate => {
      const daysAgo = toDayIndex(today) - toDayIndex(localDate);
      if (daysAgo === 0) return t('session.today');
      if (daysAgo === 1) return t('session.yesterday');
      const isRecent = daysAgo > 0 && daysAgo <= MAX_DAYS_WITHOUT_YEAR;
      return formatDate(parseISO(localDate), isRecent ? style : 'dayMonthYear');
    },
    [today, style, t, formatDate],
  );
}
