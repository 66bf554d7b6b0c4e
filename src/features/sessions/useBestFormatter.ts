import { useTranslation } from 'react-i18next';

import type { BestType } from '@/domain/history/bests';
import { useLocale } from '@/hooks/useLocale';

type BestFormatter = { formatValue: (value: number) => string; unit?: string };

export function useBestFormatter(type: BestType): BestFormatter {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  switch (type) {
    case 'longestSession':
      return { formatValue: formatDuration };
    case 'highestCadence':
      return { formatValue: formatNumber, unit: t('common.rateUnits.cadence') };
    case 'mostBeats':
      return { formatValue: formatNumber, unit: t('history.bests.beatsUnit') };
  }
}
