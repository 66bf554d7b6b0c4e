import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that removes the calling screen from the stack. A busy JS thread receives both
 * presses of a double tap before it renders, and a second `goBack` would remove the screen below.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
