import { buildCustomPlan, TWO_SET_PLAN } from '@test/playbackFixtures';

import { appendSet, removeSet, updateSet } from '../setListEdits';

it('repeats the last set in a new one', () => {
  expect(appendSet(TWO_SET_PLAN, 'new').at(-1)).toMatchObject({
    id: 'new',
    order: 2,
    spm: 175,
    durationSec: 30,
  });
});

it('gives the first set the target cadence and the work duration', () => {
  const plan = { ...buildCustomPlan([]), targetSpm: 166, workSec: 45 };

  expect(appendSet(plan, 'new')).toMatchObject([{ spm: 166, durationSec: 45 }]);
});

it('adds no 51st set', () => {
  const plan = buildCustomPlan(
    Array.from({ length: 50 }, () => ({ spm: 160, durationSec: 30 })),
  );

  expect(appendSet(plan, 'new')).toHaveLength(50);
});

it('keeps the other set objects when one set is updated', () => {
  const sets = updateSet(TWO_SET_PLAN.sets, 'set-1', { spm: 180 });

  expect(sets[0]).toBe(TWO_SET_PLAN.sets[0]);
  expect(sets[1]).toMatchObject({ spm: 180, durationSec: 30 });
});

it('removes only the set with the given id', () => {
  expect(removeSet(TWO_SET_PLAN.sets, 'set-0')).toMatchObject([
    { id: 'set-1' },
  ]);
});
