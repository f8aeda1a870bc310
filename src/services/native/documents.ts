import { File } from 'expo-file-system';
import { type FilePrintResult, printToFileAsync } from 'expo-print';

import type { DocumentService, PageOrientation } from '../documents';
import { PrintTimeoutError } from '../errors';
import { detectDiskFull, getCacheFile, moveFile, writeBytes } from './fileSystem';

const A4_SIZE_POINTS = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};
const PRINT_TIMEOUT_MS = 120_000;
// Android would otherwise apply the system font scale, and text would overflow the fixed page boxes.
const TEXT_ZOOM_PERCENT = 100;

export function createDocumentService(): DocumentService {
  return {
    createPdf: async ({ html, fileName, orientation }) => {
      const { uri } = await printWithTimeout(html, orientation);
      const file = getCacheFile(fileName);
      await moveFile(new File(uri), file);
      return { uri: file.uri, fileName, mimeType: 'application/pdf' };
    },
    createCsv: async ({ text, fileName }) => {
      const file = getCacheFile(fileName);
      // Encoded here, so that no native string conversion can drop the byte order mark.
      await writeBytes(file, new TextEncoder().encode(text));
      return { uri: file.uri, fileName, mimeType: 'text/csv' };
    },
  };
}

/** On iOS, printToFileAsync never settles if the system terminates its WebView. */
function printWithTimeout(html: string, orientation: PageOrientation): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new PrintTimeoutError(PRINT_TIMEOUT_MS)), PRINT_TIMEOUT_MS);
    detectDiskFull(() =>
      printToFileAsync({ html, ...A4_SIZE_POINTS[orientation], textZoom: TEXT_ZOOM_PERCENT }),
    )
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
