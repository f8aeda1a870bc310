import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { DiskFullError, PrintTimeoutError } from '@/services/errors';
import { deleteRecords } from '@/storage/records';
import { saveProfile } from '@/storage/repositories/profile';
import { REGISTER_PAGE_SIZE } from '@/storage/repositories/registerMovements';
import { buildCareAct, buildHorse, buildPlace } from '@/test/builders';
import { buildEntryAt, buildExitAt, buildTransferAt } from '@/test/registerBuilders';
import { flushUpdates, openTab, pickDateTime, pressButton, renderApp } from '@/test/renderApp';
import { insertRecords, type RecordSet } from '@/test/testDatabase';

const barn = buildPlace({ name: 'Main Barn', placeCode: 'BE-204 117' });
const meadow = buildPlace({ name: 'River Meadow' });
const emptyPlace = buildPlace({ name: 'Top Field' });
const horse = buildHorse({ name: 'Éclair' });
const purchase = buildEntryAt(horse, barn, '2018-03-14T10:00', {
  reason: 'purchase',
  counterpart: 'Haras du Bocq',
});
const [transferExit, transferEntry] = buildTransferAt(horse, barn, meadow, '2027-01-05T09:00');
const RECORDS = {
  place: [barn, meadow, emptyPlace],
  horse: [horse],
  movement: [purchase, transferExit, transferEntry],
};

async function openRegister(records: RecordSet = {}) {
  const device = await renderApp({ ...RECORDS, ...records });
  await openTab('Register');
  return device;
}

async function selectPlace(name: RegExp) {
  await pressButton('Place: All places');
  await pressButton(name, 'radio');
}

async function exportAs(format: RegExp) {
  await pressButton('Export');
  await pressButton(format);
}

function getMovementTexts() {
  return screen.queryAllByText(/^(Purchase|Transfer|Sale)/).map((text) => text.props.children);
}

describe('movements view', () => {
  it('groups movements by place and orders them by date', async () => {
    await openRegister();

    expect(getMovementTexts()).toEqual([
      'Purchase · Haras du Bocq',
      'Transfer · River Meadow',
      'Transfer · Main Barn',
    ]);
    expect(screen.getByText('BE-204 117 · 2 movements')).toBeOnTheScreen();
  });

  it('explains an empty register', async () => {
    await openRegister({ place: [], movement: [] });

    expect(screen.getByText('No movements yet')).toBeOnTheScreen();
  });

  it('filters by a preset period', async () => {
    await openRegister();

    await pressButton('Dates: All dates');
    await pressButton('Last 30 days', 'radio');

    expect(getMovementTexts()).toEqual(['Transfer · River Meadow', 'Transfer · Main Barn']);
  });

  it('filters by chosen days', async () => {
    await openRegister();

    await pressButton('Dates: All dates');
    await pickDateTime(/^Last day/, '2018-03-14T00:00');
    await pressButton('Show these dates');

    expect(getMovementTexts()).toEqual(['Purchase · Haras du Bocq']);
  });

  it('rejects a last day before the first day', async () => {
    await openRegister();

    await pressButton('Dates: All dates');
    await pickDateTime(/^First day/, '2026-06-02T00:00');
    await pickDateTime(/^Last day/, '2026-06-01T00:00');
    await pressButton('Show these dates');

    expect(screen.getByRole('alert', { name: 'Choose a day on or after the first day.' })).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    await openRegister();
    await selectPlace(/Top Field/);

    await pressButton('Clear filters');

    expect(getMovementTexts()).toHaveLength(3);
  });

  it('drops the place filter when that place is deleted', async () => {
    const { database } = await openRegister();
    await selectPlace(/Top Field/);

    await act(() => database.write((transaction) => deleteRecords(transaction, 'place', [emptyPlace.id])));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Place: All places' })).toBeOnTheScreen();
  });

  it('shows a movement that is stored while it is open', async () => {
    const { database } = await openRegister();
    const sale = buildExitAt(horse, meadow, '2027-01-08T10:00', { reason: 'sale' });

    await act(() => insertRecords(database, { movement: [sale] }));
    await flushUpdates();

    expect(getMovementTexts()).toContain('Sale');
  });

  it('loads the next page at the end of the list', async () => {
    const horses = Array.from({ length: REGISTER_PAGE_SIZE + 1 }, () => buildHorse());
    await openRegister({
      horse: horses,
      movement: horses.map((item) => buildEntryAt(item, barn, '2026-06-01T10:00')),
    });

    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
    await flushUpdates();

    expect(screen.UNSAFE_getByType(SectionList).props.sections[0].data).toHaveLength(horses.length);
  });

  it('marks the movements of a conflicting history', async () => {
    await openRegister({ movement: [purchase, transferEntry] });

    expect(screen.getAllByText('Needs review')).toHaveLength(2);
  });

  it('opens a movement for editing', async () => {
    await openRegister();

    await pressButton(/Haras du Bocq/);

    expect(screen.getByDisplayValue('Haras du Bocq')).toBeOnTheScreen();
  });
});

describe('presence view', () => {
  it('starts with the horses present today', async () => {
    await openRegister();

    await pressButton('Present on a date', 'tab');

    expect(screen.getByRole('heading', { name: 'River Meadow' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Main Barn' })).toBeNull();
  });

  it('lists a horse that arrived years before the chosen day', async () => {
    await openRegister();
    await pressButton('Present on a date', 'tab');

    await pickDateTime(/^Date: 9 Jan 2027/, '2025-06-15T00:00');

    expect(screen.getByText('Since 14 Mar 2018')).toBeOnTheScreen();
  });
});

describe('movements of one place', () => {
  async function openPlaceMovements(name: RegExp) {
    await renderApp(RECORDS);
    await openTab('Places');
    await pressButton(name);
    await pressButton('Movements', 'tab');
  }

  it('lists the latest first', async () => {
    await openPlaceMovements(/Main Barn/);

    expect(getMovementTexts()).toEqual(['Transfer · River Meadow', 'Purchase · Haras du Bocq']);
  });

  it('explains an empty list', async () => {
    await openPlaceMovements(/Top Field/);

    expect(screen.getByText('No movements yet')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares a PDF of the selected place', async () => {
    const { services } = await openRegister();
    await selectPlace(/River Meadow/);

    await exportAs(/PDF/);

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'equine-register_river-meadow_to_2027-01-09.pdf' },
    ]);
  });

  it('shares the care log of a keeper who has no place yet', async () => {
    const careAct = [buildCareAct({ horseId: horse.id })];
    const { services } = await openRegister({ place: [], movement: [], careAct });

    await exportAs(/CSV/);

    expect(services.documents.createdCsvs[0]?.text).toContain('ProteqFlu-Te');
  });

  it('names the country of the profile', async () => {
    const { services } = await openRegister();

    await exportAs(/CSV/);

    expect(services.documents.createdCsvs[0]?.text).toContain('Country,France');
  });

  it('covers the chosen day in the presence view', async () => {
    const { services } = await openRegister();
    await pressButton('Present on a date', 'tab');

    await exportAs(/CSV/);

    expect(services.documents.createdCsvs[0]?.text).toContain('Period,9 Jan 2027,');
  });

  it('ignores a second tap on a format', async () => {
    const { services } = await openRegister();
    await pressButton('Export');
    const pdfButton = screen.getByRole('button', { name: /PDF/ });

    await act(async () => {
      fireEvent.press(pdfButton);
      fireEvent.press(pdfButton);
    });
    await flushUpdates();

    expect(services.documents.createdPdfs).toHaveLength(1);
  });

  it('offers a CSV when the PDF times out', async () => {
    const { services } = await openRegister();
    services.documents.rejectNextWith(new PrintTimeoutError(1));
    await exportAs(/PDF/);

    await pressButton('Export as CSV');

    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  it('says when the storage is full', async () => {
    const { services } = await openRegister();
    services.documents.rejectNextWith(new DiskFullError());

    await exportAs(/CSV/);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('retries a failed export in the same format', async () => {
    const { services } = await openRegister();
    services.documents.rejectNextWith(new Error('PDF rendering failed'));
    await exportAs(/PDF/);

    await pressButton('Try again');

    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('warns of a conflicting history', async () => {
    await openRegister({ movement: [purchase, transferEntry] });

    await pressButton('Export');

    expect(screen.getByText('1 horse needs review')).toBeOnTheScreen();
  });

  it('leads to the account details when the keeper number is missing', async () => {
    const { database } = await openRegister();
    const profile = { displayName: 'Test Yard', keeperNumber: null, country: 'FR' };
    await act(() => database.write((transaction) => saveProfile(transaction, profile)));

    await pressButton('Export');
    await pressButton('Add keeper number');

    expect(screen.getByDisplayValue('Test Yard')).toBeOnTheScreen();
  });
});
