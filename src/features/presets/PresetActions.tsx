import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

type PresetActionsProps = {
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: 1 | -1) => void;
  onOpenDialog: (type: 'rename' | 'overwrite' | 'delete') => void;
};

export function PresetActions({
  canMoveUp,
  canMoveDown,
  onMove,
  onOpenDialog,
}: PresetActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pb-3.5">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('presets.rename')}
          icon={Pencil}
          size="small"
          variant="control"
          className="grow"
          onPress={() => onOpenDialog('rename')}
        />
        <Button
          label={t('presets.overwrite')}
          icon={Save}
          size="small"
          variant="control"
          className="grow"
          onPress={() => onOpenDialog('overwrite')}
        />
      </View>
      <View className="flex-row gap-2">
        <IconButton
          label={t('presets.moveUp')}
          icon={ArrowUp}
          disabled={!canMoveUp}
          onPress={() => onMove(-1)}
        />
        <IconButton
          label={t('presets.moveDown')}
          icon={ArrowDown}
          disabled={!canMoveDown}
          onPress={() => onMove(1)}
        />
        <Button
          label={t('presets.delete')}
          icon={Trash}
          size="small"
          variant="plainDanger"
          className="ml-auto shrink"
          onPress={() => onOpenDialog('delete')}
        />
      </View>
    </View>
  );
}
