import type { IconName } from '@/components/Icon';
import type { DocumentFile } from '@/services/documents';
import type { PermissionStatus } from '@/services/permission';

import { createObservable, type Observable } from './observable';

export interface Banner {
  readonly appName: string;
  readonly icon: IconName;
  readonly title: string;
  readonly body: string;
  readonly durationMs: number;
  /** Without it, presses pass through to the controls under the banner. */
  readonly onPress?: () => void;
}

type SheetContent =
  | { readonly type: 'file'; readonly file: DocumentFile }
  | { readonly type: 'text'; readonly text: string }
  | { readonly type: 'settings'; readonly notificationPermission: Observable<PermissionStatus> };

export const activeBanner = createObservable<Banner | null>(null);
export const activeSheet = createObservable<SheetContent | null>(null);

/** Resolves when the sheet is dismissed or replaced. */
export function presentSheet(content: SheetContent): Promise<void> {
  activeSheet.setValue(content);
  return new Promise((resolve) => {
    const unsubscribe = activeSheet.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function dismissSheet(): void {
  activeSheet.setValue(null);
}

export function dismissBanner(): void {
  activeBanner.setValue(null);
}
