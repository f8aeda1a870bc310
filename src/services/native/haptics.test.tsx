import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { createHapticsService } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['success', NotificationFeedbackType.Success],
  ['error', NotificationFeedbackType.Error],
] as const)('plays the system pattern for %s', (feedback, expectedType) => {
  createHapticsService().playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
