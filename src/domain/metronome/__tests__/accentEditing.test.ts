import {
  buildGroupingAccents,
  cycleAccent,
  listGroupings,
  matchesGrouping,
  resizeAccents,
} from '../accentEditing';

const [A, N, M] = ['accent', 'normal', 'mute'] as const;

describe('resizeAccents', () => {
  it('keeps the prefix and pads with normal', () => {
    expect(
      resizeAccents({ beatsPerMeasure: 6, accents: [A, N, M, N] }),
    ).toEqual([A, N, M, N, N, N]);
  });

  it('drops the levels past the last beat', () => {
    expect(
      resizeAccents({ beatsPerMeasure: 2, accents: [A, M, M, N] }),
    ).toEqual([A, M]);
  });
});

describe('cycleAccent', () => {
  it.each([
    [A, N],
    [N, M],
    [M, A],
  ])('changes only the given beat, from %s to %s', (level, expectedLevel) => {
    expect(cycleAccent([level, level], 1)).toEqual([level, expectedLevel]);
  });
});

describe('groupings', () => {
  const beatCounts = Array.from({ length: 16 }, (_, index) => index + 1);

  it('exist for 5, 6, 7, 9 and 12 beats', () => {
    expect(beatCounts.filter(count => listGroupings(count).length > 0)).toEqual(
      [5, 6, 7, 9, 12],
    );
  });

  it('fill their measure exactly', () => {
    for (const beatCount of beatCounts)
      for (const grouping of listGroupings(beatCount))
        expect(buildGroupingAccents(grouping)).toHaveLength(beatCount);
  });

  it('accent the first beat of each group', () => {
    expect(buildGroupingAccents([2, 2, 3])).toEqual([A, N, A, N, A, N, N]);
  });

  it('match only their own accents', () => {
    expect(matchesGrouping([A, N, A, N, N], [2, 3])).toBe(true);
    expect(matchesGrouping([A, N, A, N, M], [2, 3])).toBe(false);
  });
});
