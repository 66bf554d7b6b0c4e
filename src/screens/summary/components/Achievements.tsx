import { useMemo, type ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { findSessionBadges } from '@/domain/history/badgeAwards';
import { findNewBests } from '@/domain/history/bests';
import type { Session } from '@/domain/history/session';
import { useHistory } from '@/hooks/useHistory';

import { NewBadgeCard } from './NewBadgeCard';
import { NewBestCard } from './NewBestCard';

const FIRST_DELAY_MS = 140;
const STAGGER_MS = 90;
const ENTER_MS = 260;

type AchievementsProps = { session: Session };

/** The session's new bests and badges, which enter one after another. */
export function Achievements({ session }: AchievementsProps): ReactElement[] {
  const sessions = useHistory(state => state.sessions);
  const badges = useHistory(state => state.badges);
  // An unsaved session counts towards nothing.
  const newBests = useMemo(
    () => (sessions.includes(session) ? findNewBests(session, sessions) : []),
    [session, sessions],
  );

  return [...newBests, ...findSessionBadges(badges, session.id)].map(
    (achievement, index) => {
      const delayMs = FIRST_DELAY_MS + index * STAGGER_MS;
      const isBest = 'type' in achievement;
      return (
        <Animated.View
          key={isBest ? achievement.type : achievement.id}
          entering={FadeInDown.delay(delayMs).duration(ENTER_MS)}
        >
          {isBest ? (
            <NewBestCard best={achievement} delayMs={delayMs} />
          ) : (
            <NewBadgeCard badgeId={achievement.id} delayMs={delayMs} />
          )}
        </Animated.View>
      );
    },
  );
}
