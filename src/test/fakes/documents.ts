import type { CsvRequest, DocumentFile, DocumentService, PdfRequest } from '@/services/documents';

export interface FakeDocuments extends DocumentService {
  readonly createdPdfs: PdfRequest[];
  readonly createdCsvs: CsvRequest[];
  /** Makes the next call reject, for example with `PrintTimeoutError` or `DiskFullError`. */
  rejectNextWith(error: Error): void;
}

export function createFakeDocuments(): FakeDocuments {
  const createdPdfs: PdfRequest[] = [];
  const createdCsvs: CsvRequest[] = [];
  const queuedErrors: Error[] = [];

  function createFile(fileName: string, extension: string, mimeType: string): DocumentFile {
    if (!fileName.endsWith(extension) || fileName.includes('/')) {
      throw new Error(`fileName must end in ${extension} and contain no "/", received ${fileName}`);
    }
    const error = queuedErrors.shift();
    if (error) {
      throw error;
    }
    return { uri: `file:///cache/${encodeURIComponent(fileName)}`, fileName, mimeType };
  }

  return {
    createdPdfs,
    createdCsvs,
    rejectNextWith: (error) => {
      queuedErrors.push(error);
    },
    createPdf: async (request) => {
      const file = createFile(request.fileName, '.pdf', 'application/pdf');
      createdPdfs.push(request);
      return file;
    },
    createCsv: async (request) => {
      const file = createFile(request.fileName, '.csv', 'text/csv');
      createdCsvs.push(request);
      return file;
    },
  };
}
