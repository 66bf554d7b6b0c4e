import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';

type SwipeToDeleteProps = {
  /** Offer it through a button too: screen readers have no swipe. */
  onDelete: () => void;
  /** An opaque row. */
  children: ReactNode;
};

export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => (
        <View className="my-2 ml-2 w-18 items-center justify-center rounded-2xl bg-danger">
          <Icon icon={Trash} color="accent-foreground" />
        </View>
      )}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}
