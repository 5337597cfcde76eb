import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import once from 'lodash/once';
import { Dimensions } from 'react-native';

import { START_TIME } from './manualClock';

jest.mock('react-native-reanimated', () => jest.requireActual('./fakeReanimated').fakeReanimated);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.requireActual('@/components/ui').Touchable,
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// A design's picture has hundreds of shapes, which every query would otherwise traverse.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  SvgAst: () => null,
}));

// Jest has no layout engine, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 50 }),
}));

function memoizeGetters(moduleExports) {
  for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(moduleExports))) {
    if (get) Object.defineProperty(moduleExports, name, { get: once(get) });
  }
}

// Each use of a React Native export calls `require`, which is slow in Jest.
memoizeGetters(jest.requireActual('react-native'));

// The default scheduler is a timer, which would fire after `act` has ended.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// React calls this for every component, and the preset's mock would record each call.
performance.now = () => Date.now();

// React's development build captures a stack trace per element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // Time passes only in `waitFor`, `findBy…` and `jest.advanceTimersByTime`, so no timer fires
  // outside `act`, and no result depends on the machine's speed.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});
