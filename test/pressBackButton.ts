import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Sends the event of Android's back button. It has no effect under the iOS preset. */
export function pressBackButton() {
  act(() => {
    DeviceEventEmitter.emit('hardwareBackPress');
  });
}
