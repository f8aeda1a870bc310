import { describe, expect, it } from 'vitest';

import type { RegisterFilter } from '@/models/register/filter';
import { saveProfile } from '@/storage/repositories/profile';
import { buildCareAct, buildHorse, buildPlace, buildPrescription } from '@/test/builders';
import { createFakeDocuments } from '@/test/fakes/documents';
import { buildEntryAt, buildExitAt, NO_FILTER } from '@/test/registerBuilders';
import { createTestDatabase, type RecordSet } from '@/test/testDatabase';

import { type ExportFormat, exportRegister } from './exportRegister';

const barn = buildPlace({ placeCode: '0204117', address: '12 Rue des Tilleuls' });
const horse = buildHorse({
  name: '<b>"Star"</b>, Jr',
  idNumber: '25000117482930K',
  microchip: '056098100456789',
  ownerDetails: 'Dubois & Fils',
});
const entry = buildEntryAt(horse, barn, '2018-03-14T10:00');
const exit = buildExitAt(horse, barn, '2026-11-02T00:30', {
  reason: 'loan',
  counterpart: 'Oakfield Stud',
  note: '=Rug',
});
const repeatedEntry = buildEntryAt(horse, barn, '2019-05-01T10:00');
const careAct = buildCareAct({
  horseId: horse.id,
  date: '2026-06-15',
  batch: '048217',
  dose: '1 ml',
  administrationRoute: 'Oral',
  treatmentEndDate: '2026-06-16',
  withdrawalDays: 0,
  practitioner: 'Dr Lambert',
  notes: 'Booster',
});
const prescription = buildPrescription({ horseIds: [horse.id], careActId: careAct.id, date: '2026-06-14' });
const YEAR_2026 = { startDate: '2026-01-01', endDate: '2026-12-31' };
const CSV_PLACE = 'Main Barn,"=""0204117""",12 Rue des Tilleuls';
const CSV_HORSE = '"<b>""Star""</b>, Jr",25000117482930K,"=""056098100456789""",Dubois & Fils';
const HTML_HORSE_NAME = '&lt;b&gt;"Star"&lt;/b&gt;, Jr';

async function runExport(
  format: ExportFormat,
  filter: Partial<RegisterFilter> = {},
  records: RecordSet = {},
) {
  const documents = createFakeDocuments();
  const database = await createTestDatabase(
    {
      place: [barn],
      horse: [horse],
      movement: [entry, exit],
      careAct: [careAct],
      prescription: [prescription],
      ...records,
    },
    () => new Date('2027-01-09T09:41'),
  );
  await database.write((transaction) =>
    saveProfile(transaction, { displayName: 'Condroz Yard', keeperNumber: '0012345', country: 'BE' }),
  );
  const countries = [{ code: 'BE', name: 'Belgium' }] as const;
  const { fileName } = await exportRegister(
    { database, documents, countries },
    { ...NO_FILTER, ...filter },
    format,
  );
  const pdfText = documents.createdPdfs[0]?.html.replace(/(<[^>]+>|\s)+/g, ' ');
  return { fileName, text: pdfText ?? documents.createdCsvs[0]?.text };
}

describe('file name', () => {
  it('ends at the export date when nothing is filtered', async () => {
    const { fileName } = await runExport('pdf');

    expect(fileName).toBe('equine-register_all-places_to_2027-01-09.pdf');
  });

  it('names a single day once', async () => {
    const { fileName } = await runExport('pdf', { startDate: '2026-06-15', endDate: '2026-06-15' });

    expect(fileName).toBe('equine-register_all-places_2026-06-15.pdf');
  });

  it.each([
    ['../Pré d’été: Nord', 'equine-register_pre-d-ete-nord_2026-01-01_to_2026-12-31.csv'],
    ['馬小屋', 'equine-register_2026-01-01_to_2026-12-31.csv'],
  ])('is portable for a place named %s', async (name, expectedFileName) => {
    const { fileName } = await runExport(
      'csv',
      { ...YEAR_2026, placeId: barn.id },
      { place: [{ ...barn, name }] },
    );

    expect(fileName).toBe(expectedFileName);
  });
});

describe('CSV', () => {
  it.each([
    ['the keeper number', 'Keeper number,"=""0012345"""'],
    ['the keeper’s country', 'Country,Belgium'],
    ['the export date', 'Export date,2027-01-09,09:41'],
    ['the period, with ordinary spaces', 'Period,1 Jan 2026 – 31 Dec 2026'],
    ['a horse present at the start', `${CSV_PLACE},2018-03-14,10:00,${CSV_HORSE},,`],
    [
      'a movement in local time',
      `${CSV_PLACE},2026-11-02,00:30,${CSV_HORSE},Exit,Loan,Oakfield Stud,'=Rug,,`,
    ],
    [
      'every field of a care act',
      `2026-06-15,${CSV_HORSE},Vaccination,ProteqFlu-Te,"=""048217""",1 ml,Oral,2026-06-16,0,Dr Lambert,2026-06-14,Booster`,
    ],
  ])('contains %s', async (_title, expectedRecord) => {
    const { text } = await runExport('csv', YEAR_2026);

    expect(text).toContain(`\r\n${expectedRecord}`);
  });

  it('marks the movements of a conflicting history', async () => {
    const { text } = await runExport('csv', {}, { movement: [exit] });

    expect(text).toContain("'=Rug,Yes");
  });

  it('marks a horse present at the start whose history conflicts', async () => {
    const { text } = await runExport('csv', YEAR_2026, { movement: [entry, repeatedEntry] });

    expect(text).toContain(`2019-05-01,10:00,${CSV_HORSE},Yes`);
  });
});

describe('PDF', () => {
  it.each([
    ['the keeper', 'Keeper Condroz Yard · Belgium Keeper number 0012345'],
    ['the period and the export date', 'Period 1 Jan 2026 – 31 Dec 2026 Export date 9 Jan 2027, 09:41'],
    ['the place', 'Main Barn Place identifier 0204117 · 12 Rue des Tilleuls'],
    [
      'a horse present at the start',
      `14 Mar 2018, 10:00 ${HTML_HORSE_NAME} 25000117482930K 056098100456789 Dubois &amp; Fils`,
    ],
    [
      'a movement in local time',
      `2 Nov 2026, 00:30 ${HTML_HORSE_NAME} 25000117482930K 056098100456789 Exit Loan Oakfield Stud Note: =Rug`,
    ],
    [
      'the horse of a care act',
      `15 Jun 2026 ${HTML_HORSE_NAME} ID 25000117482930K Chip 056098100456789 Dubois &amp; Fils`,
    ],
    [
      'every field of a care act',
      'ProteqFlu-Te Vaccination 048217 1 ml Oral 16 Jun 2026 0 days Dr Lambert 14 Jun 2026 Note: Booster',
    ],
    ['a signature line', 'Keeper’s signature'],
    ['a page number', 'Page 1 of 1'],
  ])('contains %s', async (_title, expectedText) => {
    const { text } = await runExport('pdf', YEAR_2026);

    expect(text).toContain(expectedText);
  });

  it('has no list of horses present at the start when the period has no first day', async () => {
    const { text } = await runExport('pdf');

    expect(text).not.toContain('present at the start');
  });

  it('marks the movements of a conflicting history', async () => {
    const { text } = await runExport('pdf', {}, { movement: [exit] });

    expect(text).toContain(`${HTML_HORSE_NAME} Needs review`);
  });

  it('marks a horse present at the start whose history conflicts', async () => {
    const { text } = await runExport('pdf', YEAR_2026, { movement: [entry, repeatedEntry] });

    expect(text).toContain(`1 May 2019, 10:00 ${HTML_HORSE_NAME} Needs review`);
  });

  it('prints the last movement on the page of the signature', async () => {
    const horses = Array.from({ length: 18 }, (_, index) => buildHorse({ name: `Horse ${index + 10}` }));
    const movement = horses.map((herdHorse) => buildEntryAt(herdHorse, barn, '2026-03-01T10:00'));

    const { text } = await runExport('pdf', {}, { horse: horses, movement });

    expect(text).toMatch(/Horse 26 .*Page 1 of 2 .*Horse 27 .*Keeper’s signature/);
  });
});
