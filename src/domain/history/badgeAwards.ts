import { BADGE_IDS, type Badge, type BadgeId } from './badge';
import { BADGE_CATALOGUE, type BadgeHistory } from './badgeCatalogue';

export type BadgeStatus = {
  id: BadgeId;
  /** `null` while locked. */
  earnedAt: string | null;
  /** From 0 to `target`, in the unit that BADGE_CATALOGUE gives. */
  progress: number;
  target: number;
};

function getEarnedAt(badges: Badge[], badgeId: BadgeId): string | null {
  return badges.find(({ id }) => id === badgeId)?.earnedAt ?? null;
}

/** All badges, in the order of BADGE_IDS. */
export function listBadgeStatuses(
  badges: Badge[],
  history: BadgeHistory,
): BadgeStatus[] {
  return BADGE_IDS.map(id => {
    const { target, evaluate } = BADGE_CATALOGUE[id];
    const earnedAt = getEarnedAt(badges, id);
    const progress = earnedAt
      ? target
      : Math.min(target, evaluate(history, target).progress);
    return { id, earnedAt, progress, target };
  });
}

/** The locked badges that `history` qualifies for, each dated by the record that earned it. */
export function findDueBadges(badges: Badge[], history: BadgeHistory): Badge[] {
  return BADGE_IDS.filter(id => !getEarnedAt(badges, id)).flatMap(id => {
    const { target, evaluate } = BADGE_CATALOGUE[id];
    const { award } = evaluate(history, target);
    return award ? [{ id, ...award }] : [];
  });
}

export function findSessionBadges(badges: Badge[], sessionId: string): Badge[] {
  return badges.filter(
    badge => badge.earnedAt && badge.sessionId === sessionId,
  );
}
