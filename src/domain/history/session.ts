import { z } from 'zod';

export const TOOLS = ['metronome', 'cadence'] as const;
export const END_REASONS = ['finished', 'stopped', 'interrupted'] as const;

export type Tool = (typeof TOOLS)[number];
export type EndReason = (typeof END_REASONS)[number];

/** A session with a lower `activeSec` is discarded. */
export const MIN_SESSION_SEC = 5;

export const sessionSchema = z.object({
  id: z.string().min(1),
  tool: z.enum(TOOLS),
  /** A MetronomeMode or a CadenceMode, according to `tool`. */
  mode: z.string(),
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  /** The device's calendar date at `startedAt`, as YYYY-MM-DD. */
  localDate: z.iso.date(),
  activeSec: z.int().min(0),
  avgRate: z.number().min(0),
  peakRate: z.int().min(0),
  beats: z.int().min(0),
  steps: z.int().min(0).nullable(),
  completed: z.boolean(),
  /** `null` in a record that does not state it; `completed` then decides the label. */
  endReason: z.enum(END_REASONS).nullable().default(null),
  /** The MetronomeConfig or CadencePlan as JSON, with the loaded preset's name as `name`. */
  configSnapshot: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;
