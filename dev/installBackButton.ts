import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes the Escape key act as Android's back button, which react-native-web does not have. */
export function installBackButton(): void {
  let listeners: BackListener[] = [];

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove: () => {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };

  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key === 'Escape')
        listeners.some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp }),
        );
    },
    { capture: true },
  );
}
