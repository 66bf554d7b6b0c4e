import { PortalHost } from 'heroui-native/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';

/** The ids of the open sheets and dialogs, the topmost last. */
const OverlayIdsContext = createContext<string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(
  () => {},
);

type OverlayHostProps = { children: ReactNode };

/** Renders sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <View
        aria-hidden={overlayIds.length > 0}
        collapsable={false}
        className="flex-1"
      >
        {children}
      </View>
      <OverlayIdsContext value={overlayIds}>
        <PortalHost />
      </OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

/** Returns the overlay's id. Opening dismisses the keyboard, which would cover the overlay. */
export function useOverlayRegistration(isOpen: boolean): string {
  const overlayId = useId();
  const setOverlayIds = useContext(SetOverlayIdsContext);
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, [isOpen, overlayId, setOverlayIds]);
  return overlayId;
}

/** For a component inside the overlay's portal. `aria-modal` on a View has no effect on a phone. */
export function useIsTopmostOverlay(overlayId: string): boolean {
  return useContext(OverlayIdsContext).at(-1) === overlayId;
}
