import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '@/services/createEmitter';

import { createDeviceAppLifecycle } from '../createDeviceAppLifecycle';

const mockChanges = createEmitter<[AppStateStatus]>();

jest.mock('react-native', () => ({
  AppState: {
    addEventListener: (_type: string, listener: (state: string) => void) => ({
      remove: mockChanges.subscribe(listener),
    }),
  },
}));

function changeState(state: AppStateStatus) {
  AppState.currentState = state;
  mockChanges.emit(state);
}

beforeEach(() => changeState('active'));

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('in the %s state isActive is %s', (state, expectedIsActive) => {
  changeState(state);
  expect(createDeviceAppLifecycle().isActive()).toBe(expectedIsActive);
});

test('reports one change when iOS passes through inactive to the background', () => {
  const listener = jest.fn();
  createDeviceAppLifecycle().onActiveChange(listener);
  (['inactive', 'background', 'active'] as const).forEach(changeState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceAppLifecycle().onActiveChange(listener);
  unsubscribe();
  changeState('background');
  expect(listener).not.toHaveBeenCalled();
});
