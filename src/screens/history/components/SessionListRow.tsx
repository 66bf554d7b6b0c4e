import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { Session } from '@/domain/history/session';
import { SessionRow } from '@/features/sessions/SessionRow';
import { Pressable } from '@/ui/Pressable';
import { Separator } from '@/ui/Separator';

type SessionListRowProps = {
  session: Session;
  mood: number | undefined;
  isUnsaved: boolean;
  /** Within its day, whose rows look like one card. */
  isFirst: boolean;
  isLast: boolean;
};

export const SessionListRow = memo(function SessionListRow({
  isFirst,
  isLast,
  ...rowProps
}: SessionListRowProps): ReactElement {
  const navigation = useNavigation();
  const sessionId = rowProps.session.id;
  return (
    <View
      className={twJoin(
        'bg-surface px-4',
        isFirst && 'rounded-t-card pt-0.5',
        isLast && 'rounded-b-card pb-0.5',
      )}
    >
      {!isFirst && <Separator />}
      <Pressable
        onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        testID="history-session-row"
      >
        <SessionRow {...rowProps} />
      </Pressable>
    </View>
  );
});
