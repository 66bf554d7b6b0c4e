import { z } from 'zod';

/** In the order of the Badges tab. */
export const BADGE_IDS = [
  'firstBeat',
  'weekStreak',
  'monthStreak',
  'hourClub',
  'club170',
  'rampMaster',
  'polymath',
  'reflective',
] as const;

export type BadgeId = (typeof BADGE_IDS)[number];

/** A badge without a record, or with `earnedAt: null`, is locked. */
export const badgeSchema = z.object({
  id: z.enum(BADGE_IDS),
  earnedAt: z.iso.datetime({ offset: true }).nullable(),
  /** The session that earned the badge. It may have been deleted since. */
  sessionId: z.string().nullable(),
});

export type Badge = z.infer<typeof badgeSchema>;
