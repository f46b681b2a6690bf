import '@/services/device/installTextDecoder';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// Timers and storage are real, so the app also updates between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout, so lists are given a viewport and a row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
}));

// Jest has no native views, so a sheet's scroll view is given a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-reanimated/lib/module/hook/useScrollOffset', () => ({
  useScrollOffset: () => jest.requireActual('react-native-reanimated').useSharedValue(0),
}));
