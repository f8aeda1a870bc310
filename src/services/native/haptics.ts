import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '../haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function createHapticsService(): HapticsService {
  return { playFeedback: (feedback) => void notificationAsync(FEEDBACK_TYPES[feedback]) };
}
