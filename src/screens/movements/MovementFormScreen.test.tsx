import { fireEvent, screen } from '@testing-library/react-native';

import { BARN, BIJOU, buildEntry, buildExit, buildHistory, ECLAIR, MEADOW } from '@/test/movementBuilders';
import { listTimelineTitles, openHorseDetail, selectOption } from '@/test/movementScreens';
import { fillField, pickDateTime, pressButton } from '@/test/renderApp';

const presentHistory = buildHistory(ECLAIR, buildEntry(BARN, { counterpart: 'Haras du Pin' }));
const absentHistory = buildHistory(
  ECLAIR,
  buildEntry(BARN),
  buildExit(BARN, { reason: 'loan', counterpart: 'Oakfield Stud' }),
);

async function openDoubleEntry() {
  await openHorseDetail(presentHistory);
  await pressButton('Record entry');
  await selectOption('River Meadow');
  await selectOption('Boarding');
}

async function addHorseToForm(name: RegExp) {
  await pressButton(/^Horses:/);
  await pressButton(name, 'checkbox');
  await pressButton('Done');
}

describe('movement form', () => {
  it('requires a reason', async () => {
    await openHorseDetail(presentHistory);
    await pressButton('Record exit');

    await pressButton('Save exit');

    expect(screen.getByRole('alert', { name: 'Choose a reason.' })).toBeOnTheScreen();
  });

  it('fills the destination from a recent one', async () => {
    await openHorseDetail(presentHistory);
    await pressButton('Record exit');

    await pressButton('Haras du Pin');

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Haras du Pin');
  });

  it('asks before recording a death', async () => {
    await openHorseDetail(presentHistory);
    await pressButton('Record exit');
    await selectOption('Death');

    await pressButton('Save exit');

    expect(screen.getByText('Record the death of Éclair?')).toBeOnTheScreen();
  });

  it('leads to adding a place when there is none, and selects it', async () => {
    await openHorseDetail([], []);
    await pressButton('Record entry');

    await pressButton('Add a place');
    await fillField('Name', 'Home Yard');
    await pressButton('Save place');

    expect(screen.getByRole('radio', { name: 'Home Yard' })).toBeChecked();
  });

  it('drops the prefilled reason when a horse that was not on loan is added', async () => {
    await openHorseDetail(absentHistory);
    await pressButton('Record entry');

    await addHorseToForm(/^Bijou/);

    expect(screen.getByRole('radio', { name: 'Loan' })).not.toBeChecked();
  });

  it('moves horses from different places together', async () => {
    await openHorseDetail([...presentHistory, ...buildHistory(BIJOU, buildEntry(MEADOW))]);
    await pressButton('Move');
    await addHorseToForm(/^Bijou/);

    await selectOption('Top Field');
    await pressButton('Save move');

    expect(screen.getByText('2 horses moved to Top Field')).toBeOnTheScreen();
  });

  it('updates the hidden horse list before it regains focus', async () => {
    await openHorseDetail(presentHistory);
    await pressButton('Move');
    await selectOption('Top Field');
    await pressButton('Save move');

    // Not awaited, so no query can finish between the navigation and the assertion.
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('button', { name: /^Éclair/ })).toHaveTextContent(/Top Field/);
  });
});

describe('quick fixes', () => {
  it('turns a double entry into a move', async () => {
    await openDoubleEntry();

    await pressButton('Move instead');
    await pressButton('Save move');

    expect(listTimelineTitles()).toEqual(['Entered River Meadow', 'Left Main Barn', 'Entered Main Barn']);
  });

  it('gives the exit the time of a back-dated entry', async () => {
    await openDoubleEntry();
    await pickDateTime(/^Date:/, '2027-01-05T12:00');

    await pressButton('Record exit');
    await selectOption('Other');
    await pressButton('Save exit');
    await pressButton('Save entry');

    expect(screen.getAllByText(/^5 Jan 2027, 09:41 · /)).toHaveLength(2);
  });

  it('moves the default time of the entry to a later exit', async () => {
    await openDoubleEntry();

    await pressButton('Record exit');
    await selectOption('Other');
    await pickDateTime(/^Time:/, '2027-01-09T10:15');
    await pressButton('Save exit');
    await pressButton('Save entry');

    expect(screen.getByText('Today, 10:15 · Boarding')).toBeOnTheScreen();
  });

  it('returns to the exit of an absent horse after its entry', async () => {
    await openHorseDetail(absentHistory);
    await pressButton('Record exit');
    await selectOption('Sale');

    await pressButton('Record entry');
    await pressButton('Save entry');
    await pressButton('Save exit');

    expect(screen.getByText('Today, 09:41 · Sale')).toBeOnTheScreen();
  });

  it('prefills the return when the move of a horse on loan becomes an entry', async () => {
    await openHorseDetail(absentHistory);
    await pressButton('Move');

    await pressButton('Record entry');

    expect(screen.getByRole('radio', { name: 'Loan' })).toBeChecked();
  });

  it('keeps a group form while the last exit of one horse is edited', async () => {
    await openHorseDetail([...absentHistory, ...buildHistory(BIJOU, buildEntry(BARN))]);
    await pressButton('Record exit');
    await addHorseToForm(/^Bijou/);

    await pressButton('Edit last exit');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Horses: 2 horses/ })).toBeOnTheScreen();
  });

  it('offers no other place to an exit of horses from different places', async () => {
    await openHorseDetail([...presentHistory, ...buildHistory(BIJOU, buildEntry(MEADOW))]);
    await pressButton('Record exit');

    await addHorseToForm(/^Bijou/);

    expect(screen.getByRole('button', { name: /^Continue without/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use that place' })).toBeNull();
  });

  it('marks a horse that died while away as deceased', async () => {
    await openHorseDetail(absentHistory);
    await pressButton('Record exit');
    await selectOption('Death');

    await pressButton('Edit last exit');
    await selectOption('Death');
    await pressButton('Save exit');
    await pressButton('Record death');

    expect(screen.getByText('2 Jan 2027, 09:00 · Death')).toBeOnTheScreen();
  });

  it('saves a back-dated exit after the date of the entry is corrected', async () => {
    await openHorseDetail(presentHistory);
    await pressButton('Record exit');
    await selectOption('Loan');
    await pickDateTime(/^Date:/, '2022-06-01T12:00');

    await pressButton('Edit that entry');
    await pickDateTime(/^Date:/, '2019-03-01T12:00');
    await pressButton('Save entry');
    await pressButton('Save exit');

    expect(screen.getByText('1 Jun 2022, 09:41 · Loan')).toBeOnTheScreen();
  });

  it('continues without the horse that breaks a rule', async () => {
    await openHorseDetail(presentHistory);
    await pressButton('Record exit');
    await selectOption('Loan');
    await addHorseToForm(/^Bijou/);

    await pressButton('Continue without Bijou');
    await pressButton('Save exit');

    expect(screen.getByText('Éclair left Main Barn')).toBeOnTheScreen();
  });
});

describe('consecutive forms', () => {
  it('hides the previous Undo when another form opens', async () => {
    await openHorseDetail(absentHistory);
    await pressButton('Record entry');
    await pressButton('Save entry');
    await screen.findByRole('button', { name: 'Undo' });

    await pressButton('Record exit');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
