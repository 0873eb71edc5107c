import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

// React captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

setUpTests();
configure({asyncUtilTimeout: 10_000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so a list is told the size of a phone and of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = {x: 0, y: 0, width: 390, height: 844};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({...listLayout, height: 60}),
  };
});

// The navigation mock calls connect(), which remx has deprecated in favor of observer.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

// Only the navigation mock uses it, for 25 tab buttons whose animation no test needs.
jest.mock('react-native/Libraries/Components/Touchable/TouchableOpacity', () =>
  jest.requireActual('react-native/Libraries/Components/Pressable/Pressable'),
);

// The preset's mock records every call, and React reads the clock for each component.
performance.now = Date.now;
