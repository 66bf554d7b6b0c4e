import { attemptWrite } from '@/application/attemptWrite';
import type { WorkflowContext } from '@/application/WorkflowContext';
import type { AppSettings } from '@/domain/settings/appSettings';
import type { SoundId } from '@/domain/sound/soundId';
import type { SettingsStore } from '@/stores/settingsStore';

import type { SettingsRepository } from './SettingsRepository';

export type SettingsWorkflow = {
  store: SettingsStore;
  /**
   * A `defaultSoundId` in `patch` also becomes both tools' current sound.
   * A failed write publishes `writeFailed`, returns false and changes no preference.
   * It keeps `lastTapTimes` in memory, so that Tap Tempo still works.
   */
  updateSettings: (patch: Partial<AppSettings>) => boolean;
};

type ToolWorkflow = { updateCurrent: (patch: { soundId: SoundId }) => boolean };

export function createSettingsWorkflow(
  { noticeStore }: WorkflowContext,
  repository: SettingsRepository,
  toolWorkflows: ToolWorkflow[],
): SettingsWorkflow {
  return {
    store: repository.store,
    updateSettings: patch => {
      if (!attemptWrite(noticeStore, () => repository.write(patch))) {
        const { lastTapTimes } = patch;
        if (lastTapTimes) repository.store.setState({ lastTapTimes });
        return false;
      }
      const soundId = patch.defaultSoundId;
      if (soundId)
        toolWorkflows.forEach(tool => tool.updateCurrent({ soundId }));
      return true;
    },
  };
}
