import { renderHook } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS, useDoubleTapGuard } from './useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['ignores', DOUBLE_TAP_INTERVAL_MS - 1, 1],
  ['runs', DOUBLE_TAP_INTERVAL_MS, 2],
])('%s an action %i ms after the previous one', (_outcome, delayMs, expectedCallCount) => {
  const action = jest.fn();
  const runUnlessDoubleTap = renderHook(useDoubleTapGuard).result.current;
  runUnlessDoubleTap(action);
  jest.advanceTimersByTime(delayMs);

  runUnlessDoubleTap(action);

  expect(action).toHaveBeenCalledTimes(expectedCallCount);
});
