import { useMemo, type ReactElement } from 'react';

import { BEST_TYPES, findBests } from '@/domain/history/bests';
import type { LocalDate } from '@/domain/history/localDate';
import type { Session } from '@/domain/history/session';

import { BestCard } from './BestCard';
import { ViewScroller } from './ViewScroller';

type BestsViewProps = { sessions: Session[]; today: LocalDate };

export function BestsView({ sessions, today }: BestsViewProps): ReactElement {
  const bests = useMemo(() => findBests(sessions), [sessions]);
  return (
    <ViewScroller>
      {BEST_TYPES.map(type => (
        <BestCard key={type} type={type} best={bests[type]} today={today} />
      ))}
    </ViewScroller>
  );
}
