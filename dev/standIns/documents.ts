import type { DocumentFile, DocumentService } from '@/services/documents';

function createFile(text: string, fileName: string, mimeType: string): DocumentFile {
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
