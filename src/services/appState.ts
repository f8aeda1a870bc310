import type { Unsubscribe } from '@/utils/emitter';

export interface AppStateService {
  /** Also fires when a system overlay, such as a permission dialog, closes. */
  onForeground(listener: () => void): Unsubscribe;
}
