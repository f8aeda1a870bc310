import type { AppStateService } from '@/services/appState';
import { createEmitter } from '@/utils/emitter';

export interface FakeAppState extends AppStateService {
  emitForeground(): void;
}

export function createFakeAppState(): FakeAppState {
  const { subscribe, emit } = createEmitter();
  return { onForeground: subscribe, emitForeground: emit };
}
