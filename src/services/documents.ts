export type PageOrientation = 'portrait' | 'landscape';

export interface DocumentFile {
  readonly uri: string;
  readonly fileName: string;
  readonly mimeType: string;
}

export interface PdfRequest {
  /** Printed on A4 without margins. It must declare `@page { margin: 0 }`, which Android reads. */
  readonly html: string;
  /** Ends in `.pdf` and contains no path separator. */
  readonly fileName: string;
  readonly orientation: PageOrientation;
}

export interface CsvRequest {
  /** Written as UTF-8 exactly as given, including any byte order mark. */
  readonly text: string;
  /** Ends in `.csv` and contains no path separator. */
  readonly fileName: string;
}

/** Writes temporary files for sharing. Both methods may reject with `DiskFullError`. */
export interface DocumentService {
  /** Rejects with `PrintTimeoutError` when the system's renderer does not finish. */
  createPdf(request: PdfRequest): Promise<DocumentFile>;
  createCsv(request: CsvRequest): Promise<DocumentFile>;
}
