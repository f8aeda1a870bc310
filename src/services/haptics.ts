export type HapticFeedback = 'success' | 'error';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}
