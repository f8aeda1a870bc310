export interface BackgroundTaskService {
  /** Must be called while the entry module loads: a background launch renders no component. */
  define(run: () => Promise<void>): void;
  /** Asks the system to run the defined task periodically. Idempotent. */
  register(): Promise<void>;
}
