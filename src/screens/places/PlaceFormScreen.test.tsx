import { fireEvent, screen } from '@testing-library/react-native';

import { listPlaces } from '@/storage/repositories/places';
import { fillField, flushUpdates, openTab, pressButton, renderApp } from '@/test/renderApp';

async function openNewPlaceForm() {
  const device = await renderApp();
  await openTab('Places');
  await pressButton('Add a place');
  return device;
}

describe('place form', () => {
  it('lists a new place after saving', async () => {
    await openNewPlaceForm();

    await fillField('Name', '  Main  Barn ');
    await pressButton('Save place');

    expect(screen.getByRole('button', { name: /Main Barn/ })).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await openNewPlaceForm();

    await pressButton('Save place');

    expect(screen.getByRole('alert', { name: 'Enter the place’s name.' })).toBeOnTheScreen();
  });

  it('ignores a second tap on Save', async () => {
    const { database } = await openNewPlaceForm();
    await fillField('Name', 'Main Barn');
    const saveButton = screen.getByRole('button', { name: 'Save place' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await database.read(listPlaces)).toHaveLength(1);
  });

  it('keeps the input when the save fails', async () => {
    const { database } = await openNewPlaceForm();
    await fillField('Name', 'Main Barn');
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Save place');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Main Barn');
  });

  it('asks before discarding edits', async () => {
    await openNewPlaceForm();
    await fillField('Name', 'Main Barn');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
