import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PrintTimeoutError } from '../errors';
import { createDocumentService } from './documents';

jest.mock('expo-print');

const PDF_REQUEST = {
  html: '<p>Register</p>',
  fileName: 'Register Écurie.pdf',
  orientation: 'portrait',
} as const;
const documents = createDocumentService();

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'uuid.pdf');
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

afterEach(() => jest.useRealTimers());

it.each([
  ['portrait', { width: 595, height: 842 }],
  ['landscape', { width: 842, height: 595 }],
] as const)('prints on %s A4', async (orientation, expectedSize) => {
  await documents.createPdf({ ...PDF_REQUEST, orientation });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedSize));
});

it('gives the PDF the requested file name', async () => {
  const { uri } = await documents.createPdf(PDF_REQUEST);

  expect(new File(uri)).toMatchObject({ name: 'Register Écurie.pdf', exists: true });
});

it('replaces an earlier PDF of the same name', async () => {
  await documents.createPdf(PDF_REQUEST);

  const { uri } = await documents.createPdf({ ...PDF_REQUEST, html: '<p>Updated</p>' });

  expect(await new File(uri).text()).toBe('<p>Updated</p>');
});

it('rejects with PrintTimeoutError when rendering never finishes', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

  const result = documents.createPdf(PDF_REQUEST);
  jest.runAllTimers();

  await expect(result).rejects.toThrow(PrintTimeoutError);
});

it('writes a CSV as UTF-8 and keeps its byte order mark', async () => {
  const { uri } = await documents.createCsv({ text: '\uFEFFÉ', fileName: 'register.csv' });

  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0x89]);
});
