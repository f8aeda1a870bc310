import { AppState } from 'react-native';

import { createAppStateService } from './appState';

const addEventListener = jest.spyOn(AppState, 'addEventListener');

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('on a change to %s calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  createAppStateService().onForeground(listener);
  const [, emitState] = addEventListener.mock.lastCall!;

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppStateService().onForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
