import { buildReflection, buildRun, buildSession } from '@test/buildSession';

import {
  createReflectionDraft,
  hasDraftChanges,
  listRecentTags,
  validateReflectionDraft,
} from '../reflectionDraft';

const draft = createReflectionDraft({
  mood: 4,
  note: 'Steady',
  tags: ['Hills', 'Tired'],
});

test('a new draft lacks only its mood', () => {
  expect(validateReflectionDraft(createReflectionDraft())).toEqual({
    input: null,
    hasError: { mood: true, note: false, tags: false },
  });
});

test('typed tags are split at commas, trimmed, and added once', () => {
  const { input } = validateReflectionDraft({
    ...draft,
    typedTags: ' rain, hills,, New shoes ',
  });

  expect(input).toEqual({
    mood: 4,
    note: 'Steady',
    tags: ['Hills', 'Tired', 'rain', 'New shoes'],
  });
});

test('a typed tag of 31 characters is an error', () => {
  expect(
    validateReflectionDraft({ ...draft, typedTags: 'x'.repeat(31) }).hasError
      .tags,
  ).toBe(true);
});

test.each([
  [{ mood: 5 }, true],
  [{ note: 'Steady.' }, true],
  [{ tags: ['Hills'] }, true],
  [{ tags: ['Hills', 'Rain'] }, true],
  [{ typedTags: 'Rain' }, true],
  [{ tags: ['tired', 'Hills'] }, false],
  [{ typedTags: ' ' }, false],
])('the edit %j is a change: %s', (changes, isChange) => {
  expect(hasDraftChanges({ ...draft, ...changes }, draft)).toBe(isChange);
});

test("recent tags are the same tool's, newest first", () => {
  const [newRun, practice, oldRun] = [buildRun(), buildSession(), buildRun()];
  const reflections = [
    buildReflection(oldRun, { tags: ['Rain', 'track'] }),
    buildReflection(practice, { tags: ['Scales'] }),
    buildReflection(newRun, { tags: ['Track'] }),
  ];

  expect(
    listRecentTags([newRun, practice, oldRun], reflections, 'cadence'),
  ).toEqual(['Track', 'Rain']);
});
