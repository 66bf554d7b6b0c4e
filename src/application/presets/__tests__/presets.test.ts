import {
  createStorage,
  launchUserData,
  readStoredJson,
} from '@test/launchUserData';

import { DEFAULT_CADENCE_PLAN } from '@/domain/cadence/cadencePlan';
import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';
import { MAX_PRESET_NAME_LENGTH, validatePresetName } from '@/domain/preset';

/** Presets A, B and C at 60, 80 and 100 BPM. The current record is linked to C. */
function launchWithPresets() {
  const app = launchUserData();
  const configs = app.metronomeConfigs;
  for (const [name, bpm] of Object.entries({ A: 60, B: 80, C: 100 })) {
    configs.updateCurrent({ bpm });
    configs.saveAsNew(name);
  }
  const getState = configs.store.getState;
  const [idA, idB, idC] = getState().presets.map(({ id }) => id) as [
    string,
    string,
    string,
  ];
  const getNames = () =>
    getState()
      .presets.map(({ name }) => name)
      .join('');
  return { app, configs, getState, getNames, idA, idB, idC };
}

type Setup = ReturnType<typeof launchWithPresets>;

describe('the current record', () => {
  it('starts with the defaults', () => {
    const { configs, plans } = launchUserData().getVisibleState();

    expect(configs).toEqual({ current: DEFAULT_METRONOME_CONFIG, presets: [] });
    expect(plans).toEqual({ current: DEFAULT_CADENCE_PLAN, presets: [] });
  });

  it('survives a restart, with the presets', () => {
    const { app, configs, getState } = launchWithPresets();

    configs.updateCurrent({ bpm: 173 });

    expect(
      launchUserData(app.storage.clone()).metronomeConfigs.store.getState(),
    ).toEqual(getState());
  });

  it('records the time of an edit', () => {
    const { app, configs, getState } = launchWithPresets();
    app.clock.setDate(new Date('2027-02-01T10:00:00.000Z'));

    configs.updateCurrent({ bpm: 173 });

    expect(getState().current.updatedAt).toBe('2027-02-01T10:00:00.000Z');
  });

  it('keeps its preset through an edit, which leaves the preset unchanged', () => {
    const { configs, getState, idC } = launchWithPresets();

    configs.updateCurrent({ bpm: 173, mode: 'regular' });

    expect(getState().current.presetId).toBe(idC);
    expect(getState().presets[2]?.bpm).toBe(100);
  });

  it('loses its preset at a mode change', () => {
    const { configs, getState } = launchWithPresets();

    configs.updateCurrent({ mode: 'poly' });

    expect(getState().current.presetId).toBeNull();
  });

  it('refuses a value that the next launch could not read', () => {
    const { configs, getState } = launchWithPresets();

    expect(configs.updateCurrent({ bpm: NaN })).toBe(false);
    expect(getState().current.bpm).toBe(100);
  });

  it('keeps an edit in memory and reports it when the write fails', () => {
    const { app, configs, getState } = launchWithPresets();
    app.storage.shouldFailWrite = () => true;

    expect(configs.updateCurrent({ bpm: 173 })).toBe(false);
    expect(getState().current.bpm).toBe(173);
    expect(app.getNotices()).toEqual([{ type: 'writeFailed' }]);
  });

  it('takes the values of a loaded preset', () => {
    const { configs, getState, idA } = launchWithPresets();

    configs.loadPreset(idA);

    expect(getState().current).toMatchObject({
      id: 'current',
      name: null,
      presetId: idA,
      bpm: 60,
    });
  });

  it('takes the values and the preset of a snapshot', () => {
    const { configs, getState, idA } = launchWithPresets();

    configs.loadSnapshot({
      ...DEFAULT_METRONOME_CONFIG,
      name: 'A',
      presetId: idA,
      bpm: 66,
    });

    expect(getState().current).toMatchObject({
      name: null,
      presetId: idA,
      bpm: 66,
    });
  });

  it('is not linked to the deleted preset of a snapshot', () => {
    const { configs, getState } = launchWithPresets();

    configs.loadSnapshot({
      ...DEFAULT_METRONOME_CONFIG,
      name: 'Old',
      presetId: 'deleted',
    });

    expect(getState().current.presetId).toBeNull();
  });
});

describe('presets', () => {
  it('appends a new preset under its trimmed name', () => {
    const { configs, getState } = launchWithPresets();

    configs.saveAsNew('  Étude 🎻 ');

    expect(getState().presets[3]).toMatchObject({
      id: getState().current.presetId,
      name: 'Étude 🎻',
      presetId: null,
      bpm: 100,
    });
  });

  it.each([
    ['   ', 'empty'],
    ['a'.repeat(MAX_PRESET_NAME_LENGTH + 1), 'tooLong'],
  ])(
    'refuses the name %j as %s, in the form and in the workflow',
    (name, error) => {
      const { configs, getNames, idA } = launchWithPresets();

      expect(validatePresetName(name)).toBe(error);
      expect([
        configs.saveAsNew(name),
        configs.renamePreset(idA, name),
      ]).toEqual([false, false]);
      expect(getNames()).toBe('ABC');
    },
  );

  it('overwrites a preset in place and links the current record to it', () => {
    const { configs, getState, idA } = launchWithPresets();

    configs.overwritePreset(idA);

    expect(getState().presets[0]).toMatchObject({
      id: idA,
      name: 'A',
      bpm: 100,
    });
    expect(getState().current.presetId).toBe(idA);
  });

  it('renames a preset in place', () => {
    const { configs, getNames, idB } = launchWithPresets();

    configs.renamePreset(idB, ' X ');

    expect(getNames()).toBe('AXC');
  });

  it('keeps the current values when their preset is deleted', () => {
    const { configs, getState, getNames, idC } = launchWithPresets();

    configs.deletePreset(idC);

    expect(getNames()).toBe('AB');
    expect(getState().current).toMatchObject({ presetId: null, bpm: 100 });
  });

  it('keeps the link when another preset is deleted', () => {
    const { configs, getState, idA, idC } = launchWithPresets();

    configs.deletePreset(idA);

    expect(getState().current.presetId).toBe(idC);
  });

  it.each([
    [0, 2, 'BCA'],
    [2, 0, 'CAB'],
    [0, -1, 'ABC'],
    [2, 3, 'ABC'],
  ])(
    'orders a move from %i to %i as %s',
    (fromIndex, toIndex, expectedNames) => {
      const { configs, getNames } = launchWithPresets();

      configs.movePreset(fromIndex, toIndex);

      expect(getNames()).toBe(expectedNames);
    },
  );

  it.each<[string, (setup: Setup) => boolean]>([
    ['saveAsNew', ({ configs }) => configs.saveAsNew('D')],
    ['overwritePreset', ({ configs, idA }) => configs.overwritePreset(idA)],
    ['renamePreset', ({ configs, idA }) => configs.renamePreset(idA, 'D')],
    ['deletePreset', ({ configs, idC }) => configs.deletePreset(idC)],
    ['movePreset', ({ configs }) => configs.movePreset(0, 1)],
  ])('changes nothing and reports it when %s cannot write', (_, runAction) => {
    const setup = launchWithPresets();
    const stateBefore = setup.getState();
    setup.app.storage.shouldFailWrite = () => true;

    expect(runAction(setup)).toBe(false);
    expect(setup.getState()).toBe(stateBefore);
    expect(setup.app.getNotices()).toEqual([{ type: 'writeFailed' }]);
  });
});

describe('the sets of a plan', () => {
  const [firstSet, secondSet] = DEFAULT_CADENCE_PLAN.sets;

  it('are numbered by their index', () => {
    const plans = launchUserData().cadencePlans;

    plans.updateCurrent({ sets: [secondSet!, firstSet!] });

    expect(plans.store.getState().current.sets).toEqual([
      { ...secondSet, order: 0 },
      { ...firstSet, order: 1 },
    ]);
  });

  it('name the plan that holds them', () => {
    const plans = launchUserData().cadencePlans;
    plans.saveAsNew('Hills');
    const preset = plans.store.getState().presets[0]!;

    plans.loadPreset(preset.id);

    expect(preset.sets.map(({ planId }) => planId)).toEqual([
      preset.id,
      preset.id,
    ]);
    expect(plans.store.getState().current.sets).toEqual([firstSet, secondSet]);
  });

  it('are read in the order of their `order` field', () => {
    const storage = createStorage({
      plans: [{ ...DEFAULT_CADENCE_PLAN, sets: [secondSet, firstSet] }],
    });

    expect(
      launchUserData(storage).cadencePlans.store.getState().current.sets,
    ).toEqual([firstSet, secondSet]);
  });

  it('keep unknown fields, as their plan does, through an edit', () => {
    const plan = {
      ...DEFAULT_CADENCE_PLAN,
      terrain: 'trail',
      sets: [{ ...firstSet, label: 'Warm-up' }],
    };
    const app = launchUserData(createStorage({ plans: [plan] }));

    app.cadencePlans.updateCurrent({ targetSpm: 180 });

    expect(readStoredJson(app.storage, 'plans')).toEqual([
      { ...plan, targetSpm: 180 },
    ]);
  });
});
