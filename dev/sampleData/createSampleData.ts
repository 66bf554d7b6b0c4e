import { SCHEMA_VERSION } from '@/data/schemaVersion';
import { findDueBadges } from '@/domain/history/badgeAwards';
import { toLocalDate } from '@/domain/history/localDate';
import type { Reflection, ReflectionInput } from '@/domain/history/reflection';
import type { Session, Tool } from '@/domain/history/session';
import { DEFAULT_APP_SETTINGS } from '@/domain/settings/appSettings';

import { createManySessions } from './createManySessions';
import { createTypicalSessions } from './createTypicalSessions';
import { SAMPLE_CONFIGS, SAMPLE_PLANS } from './samplePresets';

const LARGE_SESSION_COUNT = 10_000;

const REFLECTION_INPUTS: Record<Tool, [ReflectionInput, ReflectionInput]> = {
  metronome: [
    {
      mood: 4,
      note: 'Clean up to 120. The shift in bar 24 still rushes, so start slower tomorrow.',
      tags: ['Focused', 'Left hand'],
    },
    { mood: 2, note: 'Kept drifting ahead of the click.', tags: ['Tired'] },
  ],
  cadence: [
    {
      mood: 5,
      note: 'Short, light steps all the way. The last set felt easier than the first.',
      tags: ['Strong'],
    },
    { mood: 3, note: 'Windy on the way back.', tags: [] },
  ],
};

function createReflection(session: Session, index: number): Reflection {
  return {
    id: `reflection-${session.id}`,
    sessionId: session.id,
    ...REFLECTION_INPUTS[session.tool][index < 2 || index % 3 === 1 ? 0 : 1],
    createdAt: session.endedAt,
    updatedAt: session.endedAt,
  };
}

/** The two newest sessions, and every hundredth one, have a reflection. */
function createReflections(sessions: Session[]): Reflection[] {
  return sessions
    .filter((_, index) => index < 2 || index % 100 === 20)
    .map(createReflection);
}

/** A whole store around `sessions`, as storage key to JSON text. */
export function createStoreValues(
  sessions: Session[],
  today: Date,
): Record<string, string> {
  const reflections = createReflections(sessions);
  const values = {
    schemaVersion: SCHEMA_VERSION,
    settings: DEFAULT_APP_SETTINGS,
    configs: Object.values(SAMPLE_CONFIGS),
    plans: Object.values(SAMPLE_PLANS),
    sessions,
    reflections,
    badges: findDueBadges([], {
      sessions,
      reflections,
      today: toLocalDate(today),
    }),
  };
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Equal arguments give equal data. */
export function createSampleData(
  scenario: 'sample' | 'large',
  today: Date,
): Record<string, string> {
  const sessions =
    scenario === 'large'
      ? createManySessions(LARGE_SESSION_COUNT, today)
      : createTypicalSessions(today);
  return createStoreValues(sessions, today);
}
