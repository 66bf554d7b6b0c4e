import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  PresetRecord,
  PresetWorkflow,
} from '@/application/presets/createPresetWorkflow';
import type { Tool } from '@/domain/history/session';
import { useForegroundStore } from '@/hooks/useForegroundStore';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListSection } from '@/ui/ListSection';

import { PresetActions } from './PresetActions';
import { PresetDialogs, type PresetDialogState } from './PresetDialogs';
import { PresetRow, type PresetDescription } from './PresetRow';

export type PresetManagerProps<T extends PresetRecord> = {
  tool: Tool;
  workflow: PresetWorkflow<T>;
  describePreset: (preset: T) => PresetDescription;
  onLoaded: () => void;
};

export function PresetManager<T extends PresetRecord>({
  tool,
  workflow,
  describePreset,
  onLoaded,
}: PresetManagerProps<T>): ReactElement {
  const { t } = useTranslation();
  const presets = useForegroundStore(workflow.store, state => state.presets);
  const loadedPresetId = useForegroundStore(
    workflow.store,
    state => state.current.presetId,
  );
  const [expandedPresetId, setExpandedPresetId] = useState<string | null>(null);
  const [dialog, setDialog] = useState<PresetDialogState | null>(null);

  return (
    <>
      {presets.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t(`presets.${tool}.emptyTitle`)}
          message={t(`presets.${tool}.emptyMessage`)}
        />
      ) : (
        <ListSection>
          {presets.map((preset, index) => (
            <View key={preset.id}>
              <PresetRow
                name={preset.name}
                description={describePreset(preset)}
                isLoaded={preset.id === loadedPresetId}
                isExpanded={preset.id === expandedPresetId}
                onLoad={() => {
                  workflow.loadPreset(preset.id);
                  onLoaded();
                }}
                onToggleActions={() =>
                  setExpandedPresetId(
                    preset.id === expandedPresetId ? null : preset.id,
                  )
                }
                onDelete={() => setDialog({ type: 'delete', preset })}
              />
              {preset.id === expandedPresetId && (
                <PresetActions
                  canMoveUp={index > 0}
                  canMoveDown={index < presets.length - 1}
                  onMove={offset => workflow.movePreset(index, index + offset)}
                  onOpenDialog={type => setDialog({ type, preset })}
                />
              )}
            </View>
          ))}
        </ListSection>
      )}
      <Button
        label={t('presets.saveAsNew')}
        icon={Plus}
        variant="inverse"
        onPress={() => setDialog({ type: 'create' })}
        testID="presets-save-button"
      />
      {dialog && (
        <PresetDialogs
          tool={tool}
          workflow={workflow}
          dialog={dialog}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
