import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listBadgeStatuses } from '@/domain/history/badgeAwards';
import type { LocalDate } from '@/domain/history/localDate';
import type { HistoryState } from '@/stores/historyStore';

import { BadgeTile } from './BadgeTile';
import { ViewScroller } from './ViewScroller';

type BadgesViewProps = { history: HistoryState; today: LocalDate };

export function BadgesView({ history, today }: BadgesViewProps): ReactElement {
  const statuses = useMemo(
    () => listBadgeStatuses(history.badges, { ...history, today }),
    [history, today],
  );
  return (
    <ViewScroller>
      <View className="flex-row flex-wrap gap-2.5">
        {statuses.map(status => (
          <BadgeTile key={status.id} status={status} today={today} />
        ))}
      </View>
    </ViewScroller>
  );
}
