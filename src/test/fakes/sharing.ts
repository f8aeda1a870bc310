import type { DocumentFile } from '@/services/documents';
import type { SharingService } from '@/services/sharing';

export interface FakeSharing extends SharingService {
  readonly sharedFiles: DocumentFile[];
  readonly sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: DocumentFile[] = [];
  const sharedTexts: string[] = [];
  let isSheetOpen = false;
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async (file) => {
      if (isSheetOpen) {
        throw new Error('Another share request is being processed');
      }
      isSheetOpen = true;
      sharedFiles.push(file);
      // The sheet stays open for one microtask, so that concurrent calls overlap.
      await Promise.resolve();
      isSheetOpen = false;
    },
    shareText: async (text) => {
      sharedTexts.push(text);
    },
  };
}
