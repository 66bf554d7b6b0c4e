import { useMemo, type ReactElement } from 'react';

import type { LocalDate } from '@/domain/history/localDate';
import type { Session } from '@/domain/history/session';
import { calculateWeeklyProgress } from '@/domain/history/weeklyProgress';
import { useLocale } from '@/hooks/useLocale';

import { ActiveMinutesCard } from './ActiveMinutesCard';
import { CadenceTrendCard } from './CadenceTrendCard';
import { ViewScroller } from './ViewScroller';

type ProgressViewProps = { sessions: Session[]; today: LocalDate };

export function ProgressView({
  sessions,
  today,
}: ProgressViewProps): ReactElement {
  const { firstWeekday } = useLocale();
  const weeks = useMemo(
    () => calculateWeeklyProgress(sessions, today, firstWeekday),
    [sessions, today, firstWeekday],
  );
  return (
    <ViewScroller>
      <ActiveMinutesCard weeks={weeks} />
      <CadenceTrendCard weeks={weeks} />
    </ViewScroller>
  );
}
