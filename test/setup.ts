import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With Reduce Motion on, no animation outlives the interaction that a test awaits.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// By default TanStack Query notifies from a timer, which can fire after the
// act() scope that caused the change has closed.
notifyManager.setScheduler(notify => {
  void Promise.resolve().then(notify);
});

// React records a stack for every element, and Jest's depth of 100 makes that slow.
Error.stackTraceLimit = 10;

// These library components set state from their own timers, which no test
// can wrap in act().
const TIMER_DRIVEN_COMPONENTS = [
  'BottomTabView',
  'PreventRemoveProvider',
  'VirtualizedList',
];
const logError = console.error;
console.error = (format, ...values) => {
  const isActWarning = String(format).includes('not wrapped in act');
  if (!isActWarning || !TIMER_DRIVEN_COMPONENTS.includes(values[0])) {
    logError(format, ...values);
  }
};
