import { act, screen } from '@testing-library/react-native';

import { BARN, buildEntry, buildHistory, ECLAIR, MEADOW } from '@/test/movementBuilders';
import { flushUpdates, openTab, pressButton, renderApp } from '@/test/renderApp';
import { insertRecords } from '@/test/testDatabase';
import { YARD_RECORDS } from '@/test/yardRecords';

async function openPlace(name: RegExp, records = YARD_RECORDS) {
  const device = await renderApp(records);
  await openTab('Places');
  await pressButton(name);
  return device;
}

async function openPlaceForm(name: RegExp, records = YARD_RECORDS) {
  const device = await openPlace(name, records);
  await pressButton('Edit place');
  return device;
}

describe('Place detail', () => {
  it('selects every horse present', async () => {
    await openPlace(/Main Barn/);

    expect(screen.getByRole('button', { name: 'Move 2 horses' })).toBeEnabled();
  });

  it('leaves a deselected horse out of the action', async () => {
    await openPlace(/Main Barn/);

    await pressButton(/Bijou/, 'checkbox');
    await pressButton('Exit');

    expect(screen.getByRole('button', { name: /^Horses: Éclair,/ })).toBeOnTheScreen();
  });

  it('disables the actions without a selection', async () => {
    await openPlace(/Main Barn/);

    await pressButton('Select none');

    expect(screen.getAllByRole('button', { name: /^(Care|Exit|Move horses)$/, disabled: true })).toHaveLength(
      3,
    );
  });

  it('lists the place’s movements', async () => {
    await openPlace(/Main Barn/);

    await pressButton('Movements', 'tab');

    expect(screen.getAllByText('Ulysse')).toHaveLength(2);
  });

  it.each(['Record entry at River Meadow', 'Add a new horse here'])(
    'preselects the place after "%s"',
    async (buttonName) => {
      await openPlace(/River Meadow/);

      await pressButton(buttonName);

      expect(screen.getByRole('radio', { name: 'River Meadow' })).toBeChecked();
    },
  );
});

describe('editing a place', () => {
  it('closes without a question after a change that only sync made', async () => {
    const { database } = await openPlaceForm(/River Meadow/);
    await act(() => insertRecords(database, { place: [{ ...MEADOW, name: 'Low Meadow' }] }));
    await flushUpdates();
    await screen.findByDisplayValue('Low Meadow');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Record entry at Low Meadow' })).toBeOnTheScreen();
  });
});

describe('archiving and deleting a place', () => {
  it('moves an archived place to the archived list', async () => {
    await openPlaceForm(/River Meadow/);

    await pressButton(/Archive place/);
    await pressButton('Back');

    expect(screen.getByText('Archived places (1)')).toBeOnTheScreen();
    expect(screen.queryByText('River Meadow')).toBeNull();
  });

  it('offers to move the horses of an occupied place first', async () => {
    await openPlaceForm(/Main Barn/);

    await pressButton(/Archive place/);
    await pressButton('Move 2 horses');

    expect(screen.getByRole('button', { name: 'Save move' })).toBeOnTheScreen();
  });

  it('returns to the place form after its only horse is moved', async () => {
    await openPlaceForm(/Main Barn/, { ...YARD_RECORDS, movement: buildHistory(ECLAIR, buildEntry(BARN)) });
    await pressButton(/Archive place/);

    await pressButton('Move 1 horse');
    await pressButton('Save move');

    expect(screen.getByRole('heading', { name: 'Edit place' })).toBeOnTheScreen();
  });

  it('restores an archived place', async () => {
    await renderApp({ place: [{ ...MEADOW, archived: true }] });
    await openTab('Places');
    await pressButton('Archived places (1)');
    await pressButton(/River Meadow/);

    await pressButton('Restore place');

    expect(screen.getByRole('button', { name: 'Record entry at River Meadow' })).toBeOnTheScreen();
  });

  it('deletes a place without movements after a confirmation', async () => {
    await openPlaceForm(/River Meadow/);

    await pressButton('Delete place');
    await pressButton('Delete');

    expect(screen.getByText('Main Barn')).toBeOnTheScreen();
    expect(screen.queryByText('River Meadow')).toBeNull();
  });

  it('offers no deletion for a place with movements', async () => {
    await openPlaceForm(/Main Barn/);

    expect(screen.getByText(/cannot be deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete place')).toBeNull();
  });
});
