import { z } from 'zod';

import { createIntegerSchema, type IntegerRange } from '@/domain/integerRange';

export const MOOD_RANGE = { min: 1, max: 5 } as const satisfies IntegerRange;

/** Lengths are in UTF-16 code units: `text.length`, as a text field's `maxLength` counts. */
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TAG_LENGTH = 30;

/** Tags are equal regardless of case, surrounding whitespace and Unicode composition. */
function getTagKey(tag: string): string {
  return tag.trim().normalize().toLowerCase();
}

export function includesTag(tags: string[], tag: string): boolean {
  return tags.map(getTagKey).includes(getTagKey(tag));
}

/** Trims each tag, drops empty ones, and keeps the first of equal ones. */
export function normalizeTags(tags: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = getTagKey(tag);
    if (key !== '' && !tagsByKey.has(key)) tagsByKey.set(key, tag.trim());
  }
  return [...tagsByKey.values()];
}

/** Not `z.string().max()`, whose unit of length depends on the zod release. */
function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => text.length <= maxLength);
}

/** What the Reflection form submits. */
export const reflectionInputSchema = z.object({
  mood: createIntegerSchema(MOOD_RANGE),
  note: createTextSchema(MAX_NOTE_LENGTH),
  tags: z
    .array(z.string())
    .transform(normalizeTags)
    .pipe(z.array(createTextSchema(MAX_TAG_LENGTH))),
});

export type ReflectionInput = z.infer<typeof reflectionInputSchema>;

export const reflectionSchema = reflectionInputSchema.extend({
  id: z.string().min(1),
  sessionId: z.string().min(1),
  // MAX_TAG_LENGTH limits input only: a longer stored tag must not hide its note.
  tags: z.array(z.string()).transform(normalizeTags),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
});

export type Reflection = z.infer<typeof reflectionSchema>;

/** The reflections whose session is one of `sessions`. */
export function filterReflectionsBySessions(
  reflections: Reflection[],
  sessions: { id: string }[],
): Reflection[] {
  const orphanSessionIds = new Set(
    reflections.map(({ sessionId }) => sessionId),
  );
  for (const { id } of sessions) orphanSessionIds.delete(id);
  return reflections.filter(
    ({ sessionId }) => !orphanSessionIds.has(sessionId),
  );
}
