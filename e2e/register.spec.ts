import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildCareAct, buildHorse, buildPlace } from '@/test/builders';
import { buildEntryAt, buildExitAt, buildTransferAt } from '@/test/registerBuilders';
import type { RecordSet } from '@/test/testDatabase';

import { getButton, openTab, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';

/** In a browser the share sheet downloads the file, and a PDF is the HTML that a phone would print. */
async function downloadExport(page: Page, format: RegExp) {
  await getButton(page, 'Export').click();
  await getButton(page, format).click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page.getByRole('dialog', { name: 'Share' }), 'Download').click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

/** Every text field is at its length limit, and there are enough ordinary rows to fill several pages. */
function buildOversizedRecords(): RecordSet {
  const text = '馬W'.repeat(100);
  const place = buildPlace({ name: 'W'.repeat(80), address: text, placeCode: text });
  const horse = buildHorse({ name: 'Щ'.repeat(60), idNumber: text, ownerDetails: '🐴'.repeat(100) });
  const herd = Array.from({ length: 60 }, () =>
    buildHorse({ name: 'Quintessence de la Grande Prairie du Château' }),
  );
  const careFields = {
    product: text,
    batch: text,
    dose: text,
    practitioner: text,
    administrationRoute: text,
  };
  return {
    place: [place],
    horse: [horse, ...herd],
    movement: [
      buildEntryAt(horse, place, '2026-01-01T10:00Z', { counterpart: text, note: text.repeat(10) }),
      buildExitAt(horse, place, '2026-02-01T10:00Z', { note: `${'Line\n'.repeat(99)}Line` }),
      ...herd.map((herdHorse) => buildEntryAt(herdHorse, place, '2026-03-01T10:00Z')),
    ],
    careAct: [buildCareAct({ horseId: horse.id, ...careFields, notes: text.repeat(10) })],
  };
}

test('acceptance 9: the exported file lists the movements by place and date', async ({ page, context }) => {
  const barn = buildPlace({ name: 'Main Barn' });
  const meadow = buildPlace({ name: 'River Meadow' });
  const eclair = buildHorse({ name: 'Éclair' });
  const bijou = buildHorse({ name: 'Bijou' });
  await signInWithRecords(page, {
    place: [meadow, barn],
    horse: [eclair, bijou],
    movement: [
      ...buildTransferAt(eclair, barn, meadow, '2025-12-12T09:00+01:00'),
      buildEntryAt(eclair, barn, '2025-11-02T17:30+01:00', { reason: 'purchase' }),
      buildEntryAt(bijou, meadow, '2025-11-20T08:15+01:00', { reason: 'boarding' }),
    ],
  });
  await openTab(page, 'Register');
  await context.setOffline(true);

  const csv = await downloadExport(page, /CSV spreadsheet/);
  const html = await downloadExport(page, /PDF document/);

  const csvRows = csv.split('\r\n').map((line) => line.split(',').filter(Boolean));
  expect(csvRows.filter(([placeName]) => placeName === barn.name || placeName === meadow.name)).toEqual([
    ['Main Barn', '2025-11-02', '17:30', 'Éclair', 'Entry', 'Purchase'],
    ['Main Barn', '2025-12-12', '09:00', 'Éclair', 'Exit', 'Transfer', 'River Meadow'],
    ['River Meadow', '2025-11-20', '08:15', 'Bijou', 'Entry', 'Boarding'],
    ['River Meadow', '2025-12-12', '09:00', 'Éclair', 'Entry', 'Transfer', 'Main Barn'],
  ]);
  const documentPage = await context.newPage();
  await documentPage.setContent(html);
  await expect(documentPage.locator('.heading, tbody')).toHaveText(
    [
      'Main Barn',
      '2 Nov 2025, 17:30 Éclair Entry Purchase',
      '12 Dec 2025, 09:00 Éclair Exit Transfer River Meadow',
      'River Meadow',
      '20 Nov 2025, 08:15 Bijou Entry Boarding',
      '12 Dec 2025, 09:00 Éclair Entry Transfer Main Barn',
      'Care log',
      'Signature',
    ],
    { useInnerText: true },
  );
});

test('the longest text stays inside page boxes that each print on one A4 sheet', async ({
  page,
  context,
}) => {
  await signInWithRecords(page, buildOversizedRecords());
  await openTab(page, 'Register');
  const html = await downloadExport(page, /PDF document/);
  const documentPage = await context.newPage();

  await documentPage.setContent(html);
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });

  const footerGaps = await documentPage
    .locator('footer')
    .evaluateAll((footers) =>
      footers.map(
        (footer) =>
          footer.getBoundingClientRect().top - footer.previousElementSibling!.getBoundingClientRect().bottom,
      ),
    );
  const lineOverflows = await documentPage
    .locator('p')
    .evaluateAll((paragraphs) =>
      paragraphs.map((paragraph) => paragraph.scrollWidth - paragraph.clientWidth),
    );
  expect(Math.min(...footerGaps)).toBeGreaterThan(0);
  expect(Math.max(...lineOverflows)).toBe(0);
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(footerGaps.length);
});
