import { act, fireEvent, screen } from '@testing-library/react-native';

import { listHorses } from '@/storage/repositories/horses';
import { buildHorse } from '@/test/builders';
import { BARN, BIJOU } from '@/test/movementBuilders';
import { fillField, flushUpdates, pickDateTime, pressButton, renderApp } from '@/test/renderApp';
import { insertRecords, type RecordSet } from '@/test/testDatabase';
import { YARD_RECORDS } from '@/test/yardRecords';

async function fillRequiredFields(name: string) {
  await fillField('Name', name);
  await pressButton('Female', 'radio');
}

async function startNewHorse(name: string, records: RecordSet = { place: [BARN] }) {
  const device = await renderApp(records);
  await pressButton('Add a horse');
  await fillRequiredFields(name);
  return device;
}

async function fillFirstEntry() {
  await pressButton('Main Barn', 'radio');
  await pressButton('Purchase', 'radio');
  await pickDateTime(/^Date:/, '2019-05-14T12:00');
}

async function openEditForm() {
  const device = await renderApp(YARD_RECORDS);
  await pressButton(/^Bijou/);
  await pressButton('Edit horse');
  return device;
}

async function openDeleteDialog() {
  await openEditForm();
  await pressButton('Delete horse');
}

describe('horse form', () => {
  it('shows a new horse at the place of its first entry', async () => {
    await startNewHorse('Isis');

    await fillFirstEntry();
    await pressButton('Save');

    expect(screen.getByText('Main Barn since 14 May 2019')).toBeOnTheScreen();
  });

  it('keeps the place and the time of the first entry after "Save and add another"', async () => {
    const { database } = await startNewHorse('Isis');
    await fillField('Colour', 'Bay');
    await fillFirstEntry();

    await pressButton('Save and add another');
    await fillRequiredFields('Noisette');
    await pressButton('Boarding', 'radio');
    await pressButton('Save');

    const expectedStay = { currentPlaceId: BARN.id, lastMovementAt: expect.stringContaining('2019-05-14') };
    expect(await database.read(listHorses)).toMatchObject([
      { name: 'Isis', colour: 'Bay', ...expectedStay },
      { name: 'Noisette', colour: null, ...expectedStay },
    ]);
  });

  it('does not reuse the reason of the previous horse', async () => {
    await startNewHorse('Isis');
    await fillFirstEntry();
    await pressButton('Save and add another');
    await fillRequiredFields('Noisette');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose a reason.' })).toBeOnTheScreen();
  });

  it('ignores a second tap on "Save and add another"', async () => {
    const { database } = await startNewHorse('Isis');
    const saveButton = screen.getByRole('button', { name: 'Save and add another' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await database.read(listHorses)).toHaveLength(1);
  });

  it('closes without a question after "Save and add another"', async () => {
    await startNewHorse('Isis');
    await fillFirstEntry();
    await pressButton('Save and add another');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Record exit for Isis' })).toBeOnTheScreen();
  });

  it('dates a birth entry on the birth date', async () => {
    await startNewHorse('Isis');
    await pickDateTime(/^Birth date/, '2026-04-20T12:00');

    await pressButton('Main Barn', 'radio');
    await pressButton('Birth', 'radio');

    expect(screen.getByRole('button', { name: 'Date: 20 Apr 2026' })).toBeOnTheScreen();
  });

  it('dates a birth entry on a birth date that is set afterwards', async () => {
    await startNewHorse('Isis');
    await pressButton('Main Barn', 'radio');
    await pressButton('Birth', 'radio');

    await pickDateTime(/^Birth date/, '2026-04-20T12:00');

    expect(screen.getByRole('button', { name: 'Date: 20 Apr 2026' })).toBeOnTheScreen();
  });

  it('selects a place that is added from the form', async () => {
    await startNewHorse('Isis', {});

    await pressButton('Add a place');
    await fillField('Name', 'Home Yard');
    await pressButton('Save place');

    expect(screen.getByRole('radio', { name: 'Home Yard' })).toBeChecked();
  });

  it('keeps a change to another field that syncs in during an edit', async () => {
    const { database } = await openEditForm();
    await fillField('Name', 'Bijou II');
    await act(() => insertRecords(database, { horse: [{ ...BIJOU, colour: 'Bay' }] }));
    await flushUpdates();

    await pressButton('Save');

    expect(await database.read(listHorses)).toContainEqual(
      expect.objectContaining({ name: 'Bijou II', colour: 'Bay' }),
    );
  });

  it('names the horse that already has the microchip', async () => {
    await startNewHorse('Isis', { horse: [buildHorse({ microchip: '250259806114372' })] });

    await fillField('Microchip', '250 259 806 114 372');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Éclair already has this microchip.' })).toBeOnTheScreen();
  });
});

describe('horse deletion', () => {
  it('counts the records that would be removed', async () => {
    await openDeleteDialog();

    expect(screen.getByText(/This also removes 1 movement,/)).toBeOnTheScreen();
  });

  it('returns to the list without the horse', async () => {
    await openDeleteDialog();

    await pressButton('Delete');

    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
    expect(screen.queryByText('Bijou')).toBeNull();
  });

  it('asks about unsaved edits before it opens the exit', async () => {
    await openEditForm();
    await fillField('Colour', 'Bay');
    await pressButton('Delete horse');

    await pressButton('Record exit');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('records an exit instead on request', async () => {
    await openDeleteDialog();

    await pressButton('Record exit');
    await pressButton('Sale', 'radio');
    await pressButton('Save exit');

    expect(screen.getByText('Not present since today')).toBeOnTheScreen();
  });
});
