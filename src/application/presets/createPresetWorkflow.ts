import { attemptWrite } from '@/application/attemptWrite';
import type { WorkflowContext } from '@/application/WorkflowContext';
import {
  CURRENT_RECORD_ID,
  validatePresetName,
  type Preset,
} from '@/domain/preset';
import type {
  NamedPreset,
  PresetState,
  PresetStore,
} from '@/stores/presetStore';

import type { PresetRepository } from './PresetRepository';
import type { TouchRecord } from './touchRecord';

export type PresetRecord = Preset & { mode: string };

export type PresetPatch<T extends PresetRecord> = Partial<
  Omit<T, 'id' | 'name' | 'presetId'>
>;

/**
 * Each method returns whether its change was stored; a failed write publishes `writeFailed`.
 * The first three then keep the change in memory, so that the user can still play.
 * The others change nothing, as they do for an unknown id or an invalid name.
 */
export type PresetWorkflow<T extends PresetRecord> = {
  store: PresetStore<T>;
  /** Refuses a value outside the schema. A change of `mode` clears `presetId`. */
  updateCurrent: (patch: PresetPatch<T>) => boolean;
  loadPreset: (presetId: string) => boolean;
  /** Copies a session's snapshot, linked to its preset if that still exists. */
  loadSnapshot: (snapshot: T) => boolean;
  saveAsNew: (name: string) => boolean;
  /** Replaces the preset's values with the current ones. */
  overwritePreset: (presetId: string) => boolean;
  renamePreset: (presetId: string, name: string) => boolean;
  deletePreset: (presetId: string) => boolean;
  movePreset: (fromIndex: number, toIndex: number) => boolean;
};

export function createPresetWorkflow<T extends PresetRecord>(
  { services, noticeStore }: WorkflowContext,
  repository: PresetRepository<T>,
  touchRecord: TouchRecord<T>,
): PresetWorkflow<T> {
  const { store } = repository;

  function findPreset(presetId: string | null): NamedPreset<T> | undefined {
    return store.getState().presets.find(({ id }) => id === presetId);
  }

  function replacePreset(preset: NamedPreset<T>): NamedPreset<T>[] {
    return store
      .getState()
      .presets.map(other => (other.id === preset.id ? preset : other));
  }

  function toPreset(values: T, id: string, name: string): NamedPreset<T> {
    const record = { ...values, id, presetId: null };
    return {
      ...touchRecord(record, services.clock.getDate()),
      name: name.trim(),
    };
  }

  function toCurrent(values: T, presetId: string | null): T {
    const record = { ...values, id: CURRENT_RECORD_ID, name: null, presetId };
    return touchRecord(record, services.clock.getDate());
  }

  function writeState(changes: Partial<PresetState<T>>): boolean {
    return attemptWrite(noticeStore, () => repository.write(changes));
  }

  function replaceCurrent(values: T, presetId: string | null): boolean {
    const current = toCurrent(values, presetId);
    if (!repository.isValid(current)) return false;
    const isWritten = writeState({ current });
    if (!isWritten) store.setState({ current });
    return isWritten;
  }

  return {
    store,

    updateCurrent: patch => {
      const { current } = store.getState();
      const values = { ...current, ...patch };
      return replaceCurrent(
        values,
        values.mode === current.mode ? current.presetId : null,
      );
    },

    loadPreset: presetId => {
      const preset = findPreset(presetId);
      return preset !== undefined && replaceCurrent(preset, presetId);
    },

    loadSnapshot: snapshot =>
      replaceCurrent(snapshot, findPreset(snapshot.presetId)?.id ?? null),

    saveAsNew: name => {
      if (validatePresetName(name)) return false;
      const { current, presets } = store.getState();
      const preset = toPreset(current, services.generateId(), name);
      return writeState({
        current: toCurrent(current, preset.id),
        presets: [...presets, preset],
      });
    },

    overwritePreset: presetId => {
      const preset = findPreset(presetId);
      if (!preset) return false;
      const { current } = store.getState();
      return writeState({
        current: toCurrent(current, presetId),
        presets: replacePreset(
          toPreset({ ...preset, ...current }, presetId, preset.name),
        ),
      });
    },

    renamePreset: (presetId, name) => {
      const preset = findPreset(presetId);
      if (!preset || validatePresetName(name)) return false;
      return writeState({
        presets: replacePreset(toPreset(preset, presetId, name)),
      });
    },

    deletePreset: presetId => {
      if (!findPreset(presetId)) return false;
      const { current, presets } = store.getState();
      return writeState({
        current:
          current.presetId === presetId ? toCurrent(current, null) : current,
        presets: presets.filter(({ id }) => id !== presetId),
      });
    },

    movePreset: (fromIndex, toIndex) => {
      const presets = [...store.getState().presets];
      if (!presets[fromIndex] || !presets[toIndex]) return false;
      presets.splice(toIndex, 0, ...presets.splice(fromIndex, 1));
      return writeState({ presets });
    },
  };
}
