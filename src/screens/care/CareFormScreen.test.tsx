import { act, screen } from '@testing-library/react-native';

import { listAllRecords } from '@/storage/records';
import { updateNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import { completePlannedAct } from '@/storage/repositories/plannedActStatus';
import { buildCareAct, buildHorse, buildPlannedAct, buildPrescription } from '@/test/builders';
import { buildJpegBytes } from '@/test/fakes/images';
import { fillField, pickDateTime, pressButton } from '@/test/renderApp';
import { renderHorseTab } from '@/test/renderHorseTab';
import type { RecordSet } from '@/test/testDatabase';
import { listPhotoFileKeys } from '@/test/testPhotos';

const horse = buildHorse();
const vaccination = buildCareAct({
  horseId: horse.id,
  date: '2027-01-03',
  batch: 'L48217',
  dose: '1 ml',
  practitioner: 'Dr Martin',
});
const booster = buildPlannedAct({
  horseIds: [horse.id],
  category: 'health',
  careKind: 'vaccination',
  title: 'Flu booster',
});

async function openCareForm(records: RecordSet = {}) {
  const device = await renderHorseTab(horse, 'Care', records);
  await pressButton('Record care');
  return device;
}

async function openFormWithNewPage() {
  const device = await openCareForm();
  device.services.images.setNextSelection([buildJpegBytes()]);
  await fillField('Product', 'Tetapur');
  await pressButton('Attach a prescription');
  await pressButton('Choose from library');
  return device;
}

async function openCareRecord(date = vaccination.date) {
  await renderHorseTab(horse, 'Care', { careAct: [{ ...vaccination, date }] });
  await pressButton(/^ProteqFlu-Te/);
}

describe('care tab', () => {
  it('leads with the latest vaccination', async () => {
    await renderHorseTab(horse, 'Care', { careAct: [buildCareAct({ horseId: horse.id }), vaccination] });

    expect(screen.getByText('6 days ago')).toBeOnTheScreen();
  });
});

describe('care form', () => {
  it('rejects a date in the future', async () => {
    await openCareForm();
    await pickDateTime(/^Date:/, '2027-01-10T09:00');

    await pressButton('Save care');

    expect(screen.getByRole('alert', { name: 'The date cannot be in the future.' })).toBeOnTheScreen();
  });

  it('fills in the dose and practitioner of a recent product, and not its batch', async () => {
    await openCareForm({ careAct: [vaccination] });

    await pressButton('ProteqFlu-Te');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('1 ml');
    expect(screen.getByLabelText('Practitioner')).toHaveDisplayValue('Dr Martin');
    expect(screen.getByLabelText('Batch number')).toHaveDisplayValue('');
  });

  it('keeps a typed dose when a recent product is chosen', async () => {
    await openCareForm({ careAct: [vaccination] });
    await fillField('Dose', '2 ml');

    await pressButton('ProteqFlu-Te');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2 ml');
  });

  it('replaces the dose that another product filled in', async () => {
    await openCareForm({ careAct: [vaccination, buildCareAct({ horseId: horse.id, product: 'Tetapur' })] });
    await pressButton('ProteqFlu-Te');

    await pressButton('Tetapur');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  it('schedules the next one at the chosen interval', async () => {
    await openCareForm();
    await fillField('Product', 'Tetapur');
    await pressButton(/^Schedule next/, 'switch');
    await pressButton('3 months', 'radio');

    await pressButton('Save care');
    await pressButton('Plan', 'tab');

    expect(screen.getByRole('button', { name: /^Tetapur booster/ })).toHaveTextContent(/9 Apr/);
  });

  it('warns under "Schedule next" when reminders are switched off', async () => {
    const { database } = await openCareForm();
    await act(() =>
      database.write((transaction) => updateNotificationPrefs(transaction, { reminders: false })),
    );

    await pressButton(/^Schedule next/, 'switch');

    expect(screen.getByText('Reminders are switched off')).toBeOnTheScreen();
  });

  it('warns under "Schedule next" when the notification permission is refused', async () => {
    const { services } = await openCareForm();
    services.notifications.setDialogResponse('denied');

    await pressButton(/^Schedule next/, 'switch');

    expect(screen.getByText('Notifications are off on this phone')).toBeOnTheScreen();
  });
});

describe('prescriptions in the care form', () => {
  it('attaches a new prescription without losing the input', async () => {
    await openFormWithNewPage();

    await pressButton('Save care');

    expect(screen.getByRole('button', { name: /^Tetapur/ })).toHaveTextContent(/1 prescription/);
  });

  it('leaves no file when the form is discarded', async () => {
    const device = await openFormWithNewPage();

    await pressButton('Close');
    await pressButton('Discard');

    expect(listPhotoFileKeys(device)).toEqual([]);
  });

  it('attaches a saved prescription', async () => {
    await openCareForm({ prescription: [buildPrescription({ horseIds: [horse.id] })] });
    await fillField('Product', 'Tetapur');

    await pressButton('Attach a prescription');
    await pressButton('Use a saved prescription');
    await pressButton(/^1 January 2026/, 'checkbox');
    await pressButton('Done');
    await pressButton('Save care');

    expect(screen.getByRole('button', { name: /^Tetapur/ })).toHaveTextContent(/1 prescription/);
  });
});

describe('planned acts in the care form', () => {
  async function saveAndListPlannedActs({ database }: Awaited<ReturnType<typeof openCareForm>>) {
    await fillField('Product', 'Tetapur');
    await pressButton('Save care');
    return database.read((reader) => listAllRecords(reader, 'plannedAct'));
  }

  it('marks an offered act done when it is ticked', async () => {
    const device = await openCareForm({ plannedAct: [booster] });

    await pressButton(/^Flu booster/, 'checkbox');

    expect(await saveAndListPlannedActs(device)).toMatchObject([{ status: 'done' }]);
  });

  it('leaves the successor planned when another device completes the ticked act', async () => {
    const device = await openCareForm({ plannedAct: [{ ...booster, repeatUnit: 'months', repeatEvery: 6 }] });
    await pressButton(/^Flu booster/, 'checkbox');

    await act(() =>
      device.database.write((transaction) => completePlannedAct(transaction, { plannedActId: booster.id })),
    );

    expect(await saveAndListPlannedActs(device)).toMatchObject([{ status: 'done' }, { status: 'planned' }]);
  });

  it('leaves an offered act planned by default', async () => {
    const device = await openCareForm({ plannedAct: [booster] });

    expect(await saveAndListPlannedActs(device)).toMatchObject([{ status: 'planned' }]);
  });

  it('completes the act that opened the form and creates its next occurrence', async () => {
    const device = await renderHorseTab(horse, 'Plan', {
      plannedAct: [{ ...booster, repeatUnit: 'weeks', repeatEvery: 1 }],
    });

    await pressButton(/^Mark Flu booster done/);

    expect(await saveAndListPlannedActs(device)).toMatchObject([
      { status: 'done' },
      { status: 'planned', dueAt: '2027-01-17T07:30:00.000Z' },
    ]);
  });

  it('leaves that act planned when another kind of care is recorded', async () => {
    const device = await renderHorseTab(horse, 'Plan', { plannedAct: [booster] });
    await pressButton(/^Mark Flu booster done/);

    await pressButton('Deworming', 'radio');

    expect(await saveAndListPlannedActs(device)).toMatchObject([{ status: 'planned' }]);
  });
});

describe('care record', () => {
  it('lists an edit after saving', async () => {
    await openCareRecord();

    await fillField('Batch number', 'L50000');
    await pressButton('Save care');

    expect(screen.getByText(/Batch L50000/)).toBeOnTheScreen();
  });

  it('warns before saving an edit when it is older than 30 days', async () => {
    await openCareRecord('2026-12-01');

    await fillField('Batch number', 'L50000');
    await pressButton('Save care');

    expect(screen.getByText('This record is over 30 days old')).toBeOnTheScreen();
  });

  it('repeats that warning before a deletion', async () => {
    await openCareRecord('2026-12-01');

    await pressButton('Delete care record');

    expect(screen.getByText(/will be removed.*should be kept accurate/s)).toBeOnTheScreen();
  });

  it('is deleted after confirmation, also with unsaved edits', async () => {
    await openCareRecord();
    await fillField('Dose', '2 ml');

    await pressButton('Delete care record');
    await pressButton('Delete');

    expect(screen.getByText('No care recorded yet')).toBeOnTheScreen();
  });
});
