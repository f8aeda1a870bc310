import type { DocumentFile } from './documents';

/** Opens the share sheet. Cancelling also resolves, so a resolved promise does not mean "sent". */
export interface SharingService {
  /** Rejects on Android while another share sheet is open. */
  shareFile(file: DocumentFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
