import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual<{ default: object }>(
    'react-native-safe-area-context/jest/mock',
  ).default,
  SafeAreaListener: ({ children }: { children: unknown }) => children,
}));

// Jest compiles no CSS, so no variable has a value.
jest.mock('uniwind', () => ({
  ...jest.requireActual<object>('uniwind'),
  useCSSVariable: (name: string | string[]) =>
    Array.isArray(name) ? name.map(() => '#000000') : '#000000',
}));

// React reports a fault, such as a duplicate key or an update outside act(), only through console.error.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...details: unknown[]) => {
    throw new Error(
      `Unexpected console.error: ${details.map(String).join(' ')}`,
    );
  });
});

// The test renderer has no native views, and a sheet's scroll view warns when it finds no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
