import { PortalHost } from 'heroui-native/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

type OverlayHostProps = { children: ReactNode };

/** Renders sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <View
        aria-hidden={overlayCount > 0}
        collapsable={false}
        className="flex-1"
      >
        {children}
      </View>
      <PortalHost />
    </SetOverlayCountContext>
  );
}

export function useOverlayRegistration(isOpen: boolean): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isOpen, setOverlayCount]);
}
