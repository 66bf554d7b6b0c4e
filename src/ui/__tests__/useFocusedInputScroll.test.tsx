import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type HostInstance } from 'react-native';

import { useFocusedInputScroll } from '../useFocusedInputScroll';

function createElement(bottom: number, properties = {}) {
  return {
    getBoundingClientRect: () => ({ bottom }),
    ...properties,
  } as HostInstance;
}

/** The viewport ends at y = 400 and is scrolled by 50. Returns the `scrollTo` mock. */
function showKeyboard({ inputBottom = 500, isInputInside = true }) {
  const scrollTo = jest.fn();
  const viewport = createElement(400, {
    scrollTop: 50,
    contains: () => isInputInside,
  });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(createElement(inputBottom));
  const ref = { current: { getNativeScrollRef: () => viewport, scrollTo } };
  renderHook(() => useFocusedInputScroll(ref));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

describe('useFocusedInputScroll', () => {
  it('scrolls a covered input to 12 pt above the end of the viewport', () => {
    expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 162 });
  });

  it('does not scroll for a visible input', () => {
    expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
  });

  it('does not scroll for an input of another scroll view', () => {
    expect(showKeyboard({ isInputInside: false })).not.toHaveBeenCalled();
  });
});
