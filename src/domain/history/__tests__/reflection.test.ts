import {
  includesTag,
  MAX_NOTE_LENGTH,
  MAX_TAG_LENGTH,
  normalizeTags,
  reflectionInputSchema,
} from '../reflection';

function isValid(overrides: object) {
  return reflectionInputSchema.safeParse({
    mood: 3,
    note: '',
    tags: [],
    ...overrides,
  }).success;
}

it.each([undefined, null, 0, 6, 2.5])('refuses the mood %s', mood => {
  expect(isValid({ mood })).toBe(false);
});

it('counts a note in UTF-16 code units', () => {
  const fullNote = '🥁'.repeat(MAX_NOTE_LENGTH / 2);

  expect(isValid({ note: fullNote })).toBe(true);
  expect(isValid({ note: `${fullNote}!` })).toBe(false);
});

it('limits the trimmed length of a tag', () => {
  const fullTag = 'a'.repeat(MAX_TAG_LENGTH);

  expect(isValid({ tags: [` ${fullTag} `] })).toBe(true);
  expect(isValid({ tags: [`${fullTag}a`] })).toBe(false);
});

it('trims tags, drops empty ones and keeps the first spelling of equal ones', () => {
  expect(
    normalizeTags([' Müde ', 'MÜDE', 'mu\u0308de', '  ', 'Left hand']),
  ).toEqual(['Müde', 'Left hand']);
});

it('finds a tag regardless of case and whitespace', () => {
  expect(includesTag(['Focused'], ' focused')).toBe(true);
  expect(includesTag(['Focused'], 'focus')).toBe(false);
});
