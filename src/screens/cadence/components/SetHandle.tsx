import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityActionEvent } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { useSetEditor } from '@/screens/cadence/useSetEditor';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

/** Feels immediate, yet a flick that starts on the handle still scrolls. */
const DRAG_DELAY_MS = 100;

type SetHandleProps = { index: number; isLast: boolean };

/** Starts a drag. Screen readers get move actions instead. */
export function SetHandle({ index, isLast }: SetHandleProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { moveSet } = useSetEditor();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('presets.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('presets.moveDown') }]),
  ];

  const handleMoveAction = ({
    nativeEvent,
  }: AccessibilityActionEvent): void => {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    moveSet(index, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('cadence.sets.moved', { number: toIndex + 1 }),
    );
  };

  return (
    <Pressable
      aria-label={t('cadence.sets.handle', { number: index + 1 })}
      aria-busy={isDragged}
      accessibilityActions={moveActions}
      onAccessibilityAction={handleMoveAction}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        haptics.playSelection();
        startDrag();
      }}
      testID={`cadence-set-${index + 1}-handle`}
      className="min-h-11 w-16 flex-row items-center gap-1 pl-3"
    >
      <Icon
        icon={GripVertical}
        color={isDragged ? 'accent-text' : 'muted'}
        size={18}
      />
      <Text variant="button" isTabular>
        {index + 1}
      </Text>
    </Pressable>
  );
}
