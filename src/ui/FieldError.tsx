import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type FieldErrorProps = { message: string; testID?: string };

export function FieldError({ message, testID }: FieldErrorProps): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View role="alert" testID={testID} className="flex-row items-center gap-2">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
