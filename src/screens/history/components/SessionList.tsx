import { useMemo, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';

import type { LocalDate } from '@/domain/history/localDate';
import type { Session } from '@/domain/history/session';
import {
  filterSessions,
  groupSessionsByDay,
  upsertSession,
  type SessionDay,
  type SessionFilter,
} from '@/domain/history/sessionList';
import { useDayFormatter } from '@/features/sessions/useDayFormatter';
import { useLocale } from '@/hooks/useLocale';
import type { HistoryState } from '@/stores/historyStore';
import { Text } from '@/ui/Text';
import { SCROLL_CONTENT_CLASS } from '@/ui/theme/layout';

import { SessionListRow } from './SessionListRow';

/** Enough for a phone's first screen, below the streaks and the heatmap. */
const INITIAL_ITEM_COUNT = 8;
/** In screen heights. */
const WINDOW_SIZE = 7;

/** Each day is followed by its sessions. A flat list finds an item without walking through sections. */
type ListItem = SessionDay | Session;

function isSession(item: ListItem | undefined): item is Session {
  return item !== undefined && 'id' in item;
}

function getItemKey(item: ListItem): string {
  return isSession(item) ? `session-${item.id}` : item.localDate;
}

type SessionListProps = {
  history: HistoryState;
  today: LocalDate;
  filter: SessionFilter;
  header: ReactElement;
  emptyState: ReactElement;
};

export function SessionList({
  history: { sessions, unsavedSessions, reflections },
  today,
  filter,
  header,
  emptyState,
}: SessionListProps): ReactElement {
  const { formatMinutes } = useLocale();
  const formatDay = useDayFormatter(today, 'weekdayDayMonth');
  const items = useMemo(() => {
    const allSessions = unsavedSessions.reduce(upsertSession, sessions);
    const days = groupSessionsByDay(filterSessions(allSessions, filter));
    return days.flatMap((day): ListItem[] => [day, ...day.sessions]);
  }, [sessions, unsavedSessions, filter]);
  const moodsBySessionId = useMemo(
    () => new Map(reflections.map(({ sessionId, mood }) => [sessionId, mood])),
    [reflections],
  );

  const renderItem: ListRenderItem<ListItem> = ({ item, index }) =>
    isSession(item) ? (
      <SessionListRow
        session={item}
        mood={moodsBySessionId.get(item.id)}
        isUnsaved={unsavedSessions.includes(item)}
        isFirst={!isSession(items[index - 1])}
        isLast={!isSession(items[index + 1])}
      />
    ) : (
      <View
        accessible
        role="heading"
        className="flex-row flex-wrap justify-between gap-x-3 px-1.5 pt-3.5 pb-1.5"
      >
        <Text variant="caption" color="muted">
          {formatDay(item.localDate)}
        </Text>
        <Text variant="caption" color="muted">
          {formatMinutes(item.activeSec)}
        </Text>
      </View>
    );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE}
      showsVerticalScrollIndicator={false}
      contentContainerClassName={SCROLL_CONTENT_CLASS}
      testID="history-session-list"
    />
  );
}
