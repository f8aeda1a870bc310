import type { RegisterFilter } from '@/models/register/filter';
import { ALL_PLACES_LABEL } from '@/models/register/text';
import type { Country } from '@/selectors/countries';
import type { DocumentFile, DocumentService } from '@/services/documents';
import type { Database } from '@/storage/database';
import { toDateString } from '@/utils/dates';
import { foldText } from '@/utils/text';

import { renderRegisterHtml } from './pdf/registerHtml';
import { renderRegisterCsv } from './registerCsv';
import { loadRegisterDocument, type RegisterDocument } from './registerDocument';

const MAX_SLUG_LENGTH = 40;

export type ExportFormat = 'pdf' | 'csv';

interface ExportDependencies {
  readonly database: Database;
  readonly documents: DocumentService;
  /** Gives the name of the profile's country, because Hermes has no `Intl.DisplayNames`. */
  readonly countries: readonly Country[];
}

/** Keeps only the characters that every file system and mail client accepts. */
function createSlug(text: string): string | undefined {
  return foldText(text)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g)
    ?.join('-');
}

function getFileName(
  { selectedPlaceName, period, exportedAt }: RegisterDocument,
  format: ExportFormat,
): string {
  const endDate = period.endDate ?? toDateString(exportedAt);
  const parts = [
    'equine-register',
    createSlug(selectedPlaceName ?? ALL_PLACES_LABEL),
    ...(period.startDate === endDate ? [endDate] : [period.startDate, 'to', endDate]),
  ];
  return `${parts.filter(Boolean).join('_')}.${format}`;
}

/** Writes the register and the care log to a temporary file, from local data alone. */
export async function exportRegister(
  { database, documents, countries }: ExportDependencies,
  filter: RegisterFilter,
  format: ExportFormat,
): Promise<DocumentFile> {
  // A write, because the conflict check stores its results.
  const register = await database.write((transaction) =>
    loadRegisterDocument(transaction, filter, countries),
  );
  const fileName = getFileName(register, format);
  return format === 'pdf'
    ? documents.createPdf({ html: renderRegisterHtml(register), fileName, orientation: 'landscape' })
    : documents.createCsv({ text: renderRegisterCsv(register), fileName });
}
