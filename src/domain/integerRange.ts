import { z } from 'zod';

/** An inclusive range. Schemas and input controls share one constant per field. */
export type IntegerRange = { readonly min: number; readonly max: number };

export function clampToRange(value: number, range: IntegerRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function createIntegerSchema(range: IntegerRange): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}
