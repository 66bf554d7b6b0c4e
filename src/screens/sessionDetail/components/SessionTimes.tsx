import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/history/session';
import { useLocale } from '@/hooks/useLocale';
import { compactRows } from '@/screens/sessionDetail/SettingRow';

import { ValueSection } from './ValueSection';

type SessionTimesProps = { session: Session };

export function SessionTimes({ session }: SessionTimesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const formatInstant = (instant: string): string => {
    const date = new Date(instant);
    return `${formatDate(date, 'dayMonthYear')}, ${formatTime(date)}`;
  };
  const rows = compactRows([
    {
      label: t('session.detail.started'),
      value: formatInstant(session.startedAt),
    },
    { label: t('session.detail.ended'), value: formatInstant(session.endedAt) },
    session.endReason !== null && {
      label: t('session.detail.endReason'),
      value: t(`session.detail.endReasons.${session.endReason}`),
    },
  ]);
  return <ValueSection title={t('session.detail.timeline')} rows={rows} />;
}
