import { DURATION_FORMAT, INTEGER_FORMAT } from '../numberFormats';

test.each([
  ['120', 120],
  [' 120 ', 120],
  ['120.6', 121],
  ['120,6', 121],
  ['120 BPM', 120],
  ['', null],
  ['abc', null],
])('reads the integer %j as %j', (text, expectedValue) => {
  expect(INTEGER_FORMAT.parseText(text)).toBe(expectedValue);
});

test.each([
  ['45', 45],
  ['90', 90],
  ['130', 90],
  ['1:30', 90],
  ['1.30', 90],
  ['6000', 3600],
  ['', null],
  ['abc', null],
])('reads the duration %j as %j seconds', (text, expectedSec) => {
  expect(DURATION_FORMAT.parseText(text)).toBe(expectedSec);
});

test('typed digits fill a duration from the right', () => {
  let draft = '';
  const drafts = [...'1230'].map(
    digit => (draft = DURATION_FORMAT.formatDraft(draft + digit)),
  );

  expect(drafts).toEqual(['0:01', '0:12', '1:23', '12:30']);
});

test('deleting the last character of a duration drops its last digit', () => {
  expect(DURATION_FORMAT.formatDraft('12:3')).toBe('1:23');
});
