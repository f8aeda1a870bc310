import type { DocumentFile, DocumentService } from '@/services/documents';
import { DiskFullError, PrintTimeoutError } from '@/services/errors';

/** Throws the phone's error that localStorage's `documents.failure` names, since a browser has neither. */
function throwSimulatedFailure(): void {
  const failure = localStorage.getItem('documents.failure');
  if (failure === 'diskFull') throw new DiskFullError();
  if (failure === 'printTimeout') throw new PrintTimeoutError(0);
}

function createFile(text: string, fileName: string, mimeType: string): DocumentFile {
  throwSimulatedFailure();
  const blob = new Blob([text], { type: `${mimeType};charset=utf-8` });
  return { uri: URL.createObjectURL(blob), fileName, mimeType };
}

/** A page cannot render a PDF, so `createPdf` returns the HTML, which the browser can print to one. */
export function createBrowserDocuments(): DocumentService {
  return {
    createPdf: async ({ html, fileName, orientation }) =>
      createFile(
        html.replace('</head>', `<style>@page { size: A4 ${orientation}; margin: 0 }</style></head>`),
        fileName.replace(/\.pdf$/, '.html'),
        'text/html',
      ),
    createCsv: async ({ text, fileName }) => createFile(text, fileName, 'text/csv'),
  };
}
