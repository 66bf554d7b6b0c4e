import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PresetRecord } from '@/application/presets/createPresetWorkflow';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';

import { PresetManager, type PresetManagerProps } from './PresetManager';

/** The window width at which the label fits in the title row, at the default text size. */
const MIN_LABELED_WIDTH = 372;

type PresetsButtonProps<T extends PresetRecord> = Omit<
  PresetManagerProps<T>,
  'onLoaded'
>;

/** Opens a tool's saved presets or plans. */
export function PresetsButton<T extends PresetRecord>(
  props: PresetsButtonProps<T>,
): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`presets.${props.tool}.title`);
  const closeSheet = (): void => setIsOpen(false);
  const { width, fontScale } = useWindowDimensions();
  const isIconOnly = width < MIN_LABELED_WIDTH * fontScale;
  const buttonProps = {
    label: title,
    icon: Bookmark,
    variant: 'surface',
    onPress: () => setIsOpen(true),
    testID: `${props.tool}-presets-button`,
  } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} size="small" />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        testID="presets-sheet"
      >
        <PresetManager {...props} onLoaded={closeSheet} />
      </Sheet>
    </>
  );
}
