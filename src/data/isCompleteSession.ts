import { z } from 'zod';

import { END_REASONS, TOOLS, type Session } from '@/domain/history/session';

const DATETIME_PATTERN = z.regexes.datetime({ offset: true });
const DATE_PATTERN = z.regexes.date;

function isCount(value: unknown): boolean {
  return Number.isSafeInteger(value) && Number(value) >= 0;
}

function isDatetime(value: unknown): boolean {
  return typeof value === 'string' && DATETIME_PATTERN.test(value);
}

/** The type makes a field that is added to `sessionSchema` a compile error until it has a check. */
const FIELD_CHECKS: Record<keyof Session, (value: unknown) => boolean> = {
  id: value => typeof value === 'string' && value !== '',
  tool: value => TOOLS.some(tool => tool === value),
  mode: value => typeof value === 'string',
  startedAt: isDatetime,
  endedAt: isDatetime,
  localDate: value => typeof value === 'string' && DATE_PATTERN.test(value),
  activeSec: isCount,
  avgRate: value => Number.isFinite(value) && Number(value) >= 0,
  peakRate: isCount,
  beats: isCount,
  steps: value => value === null || isCount(value),
  completed: value => typeof value === 'boolean',
  endReason: value =>
    value === null || END_REASONS.some(reason => reason === value),
  configSnapshot: value => typeof value === 'string',
};

const FIELDS = Object.entries(FIELD_CHECKS).map(([name, isValid]) => ({
  name,
  isValid,
}));

/**
 * True when `sessionSchema` would accept `value` and add no default. Without a JIT this is several
 * times faster than the schema, which keeps the load of a long history from stalling playback.
 */
export function isCompleteSession(value: unknown): value is Session {
  if (typeof value !== 'object' || value === null) return false;
  const fields: Partial<Record<string, unknown>> = value;
  return FIELDS.every(field => field.isValid(fields[field.name]));
}
