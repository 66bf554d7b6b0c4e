import { buildRun, buildSession } from '@test/buildSession';
import fc from 'fast-check';

import { sessionSchema } from '@/domain/history/session';

import { isCompleteSession } from '../isCompleteSession';

const FIELD_NAMES = Object.keys(sessionSchema.shape);

const BOUNDARY_VALUES = [
  ...[null, true, [], {}, -1, 0, 0.5, 2 ** 53 - 1, 2 ** 53, Infinity, NaN],
  ...[
    '',
    '5',
    'cadence',
    'interrupted',
    '2027-02-29',
    '2028-02-29',
    '2027-1-3',
  ],
  ...[
    '2027-01-13T08:00:00Z',
    '2027-01-13T08:00:00.5+05:45',
    '2027-01-13T08:00:00',
  ],
  ...['2027-01-13T08:00Z', '2027-01-13T24:00:00Z', ['2027-01-13']],
];

function expectAgreement(value: unknown) {
  expect({ value, isValid: isCompleteSession(value) }).toEqual({
    value,
    isValid: sessionSchema.safeParse(value).success,
  });
}

it('accepts the sessions that the app writes', () => {
  expect([buildSession(), buildRun()].map(isCompleteSession)).toEqual([
    true,
    true,
  ]);
});

it.each(FIELD_NAMES)(
  'agrees with sessionSchema on the boundary values of %s',
  name => {
    BOUNDARY_VALUES.forEach(value =>
      expectAgreement({ ...buildSession(), [name]: value }),
    );
  },
);

it('agrees with sessionSchema on any JSON value, as a field or as the record', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FIELD_NAMES),
      fc.jsonValue(),
      (name, value) => {
        expectAgreement({ ...buildSession(), [name]: value });
        expectAgreement(value);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it.each(FIELD_NAMES)('leaves a record without %s to the schema', name => {
  expect(isCompleteSession({ ...buildSession(), [name]: undefined })).toBe(
    false,
  );
});
