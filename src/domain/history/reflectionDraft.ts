import {
  normalizeTags,
  reflectionInputSchema,
  type Reflection,
  type ReflectionInput,
} from './reflection';
import type { Session, Tool } from './session';

const MAX_RECENT_TAG_COUNT = 6;

/** The content of the Reflection form. */
export type ReflectionDraft = {
  mood: number | null;
  note: string;
  tags: string[];
  /** Typed but not confirmed. Commas separate tags. */
  typedTags: string;
};

type DraftValidation = {
  /** `null` while a field is invalid. */
  input: ReflectionInput | null;
  hasError: Record<keyof ReflectionInput, boolean>;
};

export function createReflectionDraft(
  reflection?: ReflectionInput,
): ReflectionDraft {
  const { mood = null, note = '', tags = [] } = reflection ?? {};
  return { mood, note, tags, typedTags: '' };
}

/** The chosen tags, followed by the typed ones. */
export function listDraftTags({ tags, typedTags }: ReflectionDraft): string[] {
  return normalizeTags([...tags, ...typedTags.split(',')]);
}

export function validateReflectionDraft(
  draft: ReflectionDraft,
): DraftValidation {
  const { data, error } = reflectionInputSchema.safeParse({
    ...draft,
    tags: listDraftTags(draft),
  });
  const invalidFields = new Set(error?.issues.map(({ path }) => path[0]));
  return {
    input: data ?? null,
    hasError: {
      mood: invalidFields.has('mood'),
      note: invalidFields.has('note'),
      tags: invalidFields.has('tags'),
    },
  };
}

/** The order of the tags is not a change. */
export function hasDraftChanges(
  draft: ReflectionDraft,
  initialDraft: ReflectionDraft,
): boolean {
  const tags = listDraftTags(draft);
  return (
    draft.mood !== initialDraft.mood ||
    draft.note !== initialDraft.note ||
    tags.length !== initialDraft.tags.length ||
    normalizeTags([...tags, ...initialDraft.tags]).length !== tags.length
  );
}

/** The tags of the latest sessions of `tool`. `sessions` is newest first. */
export function listRecentTags(
  sessions: Session[],
  reflections: Reflection[],
  tool: Tool,
): string[] {
  const tagsBySessionId = new Map(
    reflections.map(({ sessionId, tags }) => [sessionId, tags]),
  );
  const tags = sessions
    .filter(session => session.tool === tool && tagsBySessionId.has(session.id))
    .flatMap(({ id }) => tagsBySessionId.get(id) ?? []);
  return normalizeTags(tags).slice(0, MAX_RECENT_TAG_COUNT);
}
