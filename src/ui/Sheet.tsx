import { Portal } from 'heroui-native/portal';
import { useEffect, useState, type ReactElement } from 'react';

import { useOverlayRegistration } from './OverlayHost';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useBackButton } from './useBackButton';

/** Longer than the closing animation. BottomSheet reports no end if it is closed before its first layout. */
const UNMOUNT_DELAY_MS = 600;

/** A scrollable bottom sheet as tall as its content. It is mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const overlayId = useOverlayRegistration(isOpen);
  useBackButton(isOpen, onClose);

  // A BottomSheet that is closing cannot open again, so each opening has its own panel.
  const [panelKey, setPanelKey] = useState(0);
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('closed');
  if (isOpen && phase !== 'open') {
    setPhase('open');
    setPanelKey(panelKey + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (phase !== 'closing') return;
    const timeout = setTimeout(() => setPhase('closed'), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  if (phase === 'closed') return null;
  return (
    <Portal name={overlayId}>
      <SheetPanel
        key={panelKey}
        {...props}
        overlayId={overlayId}
        onHidden={() => setPhase('closed')}
      />
    </Portal>
  );
}
