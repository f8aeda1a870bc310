import { screen } from '@testing-library/react-native';

import {
  BARN,
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  MEADOW,
} from '@/test/movementBuilders';
import { listTimelineTitles, openHorseDetail, selectOption } from '@/test/movementScreens';
import { pickDateTime, pressButton } from '@/test/renderApp';

const stay = buildHistory(ECLAIR, buildEntry(BARN), buildExit(BARN));
const doubleEntry = buildHistory(ECLAIR, buildEntry(BARN), buildEntry(MEADOW));

describe('editing a movement', () => {
  it('changes the place of the entry and the exit together', async () => {
    await openHorseDetail(stay);
    await pressButton(/^Left Main Barn/);

    await selectOption('Top Field');
    await pressButton('Save exit');

    expect(listTimelineTitles()).toEqual(['Left Top Field', 'Entered Top Field']);
  });

  it('names the latest possible time', async () => {
    await openHorseDetail(stay);
    await pressButton(/^Entered Main Barn/);

    await pickDateTime(/^Date:/, '2027-01-05T12:00');
    await pressButton('Save entry');

    expect(screen.getByText('Choose 2 Jan 2027, 09:00 or earlier.')).toBeOnTheScreen();
  });

  it('says which date to keep when an exit becomes a death', async () => {
    await openHorseDetail(stay);
    await pressButton(/^Left Main Barn/);

    await selectOption('Death');

    expect(screen.getByText(/keep the day it left/)).toBeOnTheScreen();
  });

  it('warns before changing a record older than 30 days', async () => {
    await openHorseDetail(buildHistory(ECLAIR, buildEntry(BARN, { at: '2026-12-09T08:00:00.000Z' })));
    await pressButton(/^Entered Main Barn/);

    await selectOption('Purchase');
    await pressButton('Save entry');

    expect(screen.getByText(/Register records should be kept accurate/)).toBeOnTheScreen();
  });
});

describe('deleting a movement', () => {
  it('lists both movements of a stay before deleting them', async () => {
    await openHorseDetail(stay);
    await pressButton(/^Entered Main Barn/);

    await pressButton('Delete entry');

    expect(
      screen.getByText(/The entry at Main Barn on 1 Jan.*the exit from Main Barn on 2 Jan/),
    ).toBeOnTheScreen();
  });

  it('returns to the timeline without asking about unsaved edits', async () => {
    await openHorseDetail(stay);
    await pressButton(/^Entered Main Barn/);
    await selectOption('Purchase');

    await pressButton('Delete entry');
    await pressButton('Delete both');

    expect(screen.getByText('No movements yet')).toBeOnTheScreen();
  });

  it('opens the later movement that prevents a deletion', async () => {
    await openHorseDetail(buildHistory(ECLAIR, buildEntry(BARN), buildMove(BARN, MEADOW), buildExit(MEADOW)));
    await pressButton(/^Entered Main Barn/);

    await pressButton('Delete entry');
    await pressButton('Open that exit');

    expect(screen.getByRole('heading', { name: 'Edit exit' })).toBeOnTheScreen();
  });
});

describe('repairing a conflict', () => {
  it('adds the missing exit between two entries', async () => {
    await openHorseDetail(doubleEntry);

    await pressButton('Add missing exit');
    await selectOption('Loan');
    await pressButton('Save exit');

    expect(listTimelineTitles()).toEqual(['Entered River Meadow', 'Left Main Barn', 'Entered Main Barn']);
  });

  it('gives no time range between two movements of the same minute', async () => {
    await openHorseDetail(doubleEntry.map((movement) => ({ ...movement, at: '2027-01-01T08:00:00.000Z' })));

    await pressButton('Add missing exit');

    expect(screen.getByText(/^The same time as the movements/)).toBeOnTheScreen();
  });

  it('deletes the extra entry', async () => {
    await openHorseDetail(doubleEntry);

    await pressButton('Delete the extra one');
    await pressButton(/^The entry at Main Barn/);
    await pressButton('Delete');

    expect(listTimelineTitles()).toEqual(['Entered River Meadow']);
  });

  it('clears the notice once a death that movements follow is corrected', async () => {
    await openHorseDetail(
      buildHistory(ECLAIR, buildEntry(BARN), buildExit(BARN, { reason: 'death' }), buildEntry(BARN)),
    );

    await pressButton('Edit the death');
    await selectOption('Loan');
    await pressButton('Save exit');

    expect(listTimelineTitles()).toHaveLength(3);
    expect(screen.queryByText(/needs? review/i)).not.toBeOnTheScreen();
  });
});
