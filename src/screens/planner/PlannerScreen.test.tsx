import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/useDoubleTapGuard';
import type { PlannedAct } from '@/models/records';
import { updateNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import { listOpenPlannedActs } from '@/storage/repositories/plannedActs';
import { APOLLO, buildActDueAt, buildPlannerRecords, WEEKLY } from '@/test/plannerRecords';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

const DONE_BUTTON = 'Mark Farrier done for Apollo';
const weeklyAct = buildActDueAt('2027-01-09T14:00', WEEKLY);

async function openPlanner(...acts: PlannedAct[]) {
  const device = await renderApp(buildPlannerRecords(...acts));
  await openTab('Planner');
  return { ...device, listOpenActs: () => device.database.read((reader) => listOpenPlannedActs(reader, {})) };
}

async function startActForApollo() {
  await pressButton('Plan an act');
  await pressButton(/^Horses: /);
  await pressButton(/Apollo/, 'checkbox');
  await pressButton('Done');
}

describe('planner', () => {
  it('shows the acts of the selected day', async () => {
    await openPlanner(buildActDueAt('2027-01-21T08:30'));

    await pressButton('21 January 2027, 1 act');

    expect(screen.getByText('08:30 · Apollo')).toBeOnTheScreen();
  });

  it('shows a future repeat without a Done button', async () => {
    await openPlanner(weeklyAct);

    await pressButton('Next month');
    await pressButton('6 February 2027, 1 act');

    expect(screen.getByText('14:00 · Apollo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: DONE_BUTTON })).not.toBeOnTheScreen();
  });

  it('says how long an act is overdue', async () => {
    await openPlanner(buildActDueAt('2027-01-06T08:00'));

    await pressButton('List', 'tab');

    expect(screen.getByText('3 days overdue · Apollo')).toBeOnTheScreen();
  });

  it('completes an act in one tap and lists its next occurrence', async () => {
    await openPlanner(weeklyAct);
    await pressButton('List', 'tab');

    await pressButton(DONE_BUTTON);

    expect(screen.getByText('16 Jan, 14:00 Apollo')).toBeOnTheScreen();
  });

  it('leaves the next occurrence planned after a double tap on Done', async () => {
    await openPlanner(weeklyAct);
    await pressButton('List', 'tab');

    await pressButton(DONE_BUTTON);
    await pressButton(DONE_BUTTON);

    expect(screen.getByText('16 Jan, 14:00 Apollo')).toBeOnTheScreen();
  });

  it('undoes a completion', async () => {
    const { listOpenActs } = await openPlanner(weeklyAct);
    await pressButton(DONE_BUTTON);
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));

    await pressButton('Undo');

    expect(await listOpenActs()).toMatchObject([{ id: weeklyAct.id }]);
  });

  it('keeps the calendar when the last act is completed', async () => {
    await openPlanner(buildActDueAt('2027-01-09T14:00'));

    await pressButton(DONE_BUTTON);

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('leaves a health act planned when its Care form is closed', async () => {
    const { listOpenActs } = await openPlanner({
      ...weeklyAct,
      title: 'Deworming',
      category: 'health',
      careKind: 'deworming',
    });
    await pressButton('Mark Deworming done for Apollo');

    await pressButton('Close');

    expect(await listOpenActs()).toMatchObject([{ id: weeklyAct.id }]);
  });

  it('lists a skipped act in the history', async () => {
    await openPlanner(weeklyAct);
    await pressButton(/^Farrier/);
    await pressButton('Skip');
    await pressButton('Back');

    await pressButton('List', 'tab');
    await pressButton(/Done and skipped/);

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('offers no editing of a finished act', async () => {
    await openPlanner({ ...weeklyAct, status: 'done' });

    await pressButton(/^Farrier/);

    expect(screen.getByRole('button', { name: 'Mark as planned' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit act' })).not.toBeOnTheScreen();
  });

  it('deletes an act after confirmation', async () => {
    await openPlanner(weeklyAct);
    await pressButton(/^Farrier/);

    await pressButton('Delete act');
    await pressButton('Delete');

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });
});

describe('a horse’s Plan tab', () => {
  it('lists an act that was planned from it', async () => {
    await renderApp(buildPlannerRecords());
    await pressButton(/^Apollo/);
    await pressButton('Plan', 'tab');

    await pressButton('Plan an act');
    await pressButton('Save act');

    expect(screen.getByRole('button', { name: 'Mark Vaccination done for Apollo' })).toBeOnTheScreen();
  });
});

describe('planned act form', () => {
  it('saves the entered fields', async () => {
    const { listOpenActs } = await openPlanner();
    await startActForApollo();

    await pressButton('Deworming', 'radio');
    await pressButton('Monthly', 'radio');
    await fillField('Repeat every', '3');
    await pressButton('Custom', 'radio');
    await pressButton('Minutes', 'radio');
    await fillField('How long before', '90');
    await pressButton('Save act');

    expect(await listOpenActs()).toMatchObject([
      {
        horseIds: [APOLLO.id],
        title: 'Deworming',
        careKind: 'deworming',
        repeatUnit: 'months',
        repeatEvery: 3,
        remindMinutes: 90,
      },
    ]);
  });

  it('starts on the day selected in the calendar', async () => {
    await openPlanner(weeklyAct);
    await pressButton('21 January 2027');

    await pressButton('Plan an act');

    expect(screen.getByRole('button', { name: 'Date: 21 Jan 2027' })).toBeOnTheScreen();
  });

  it('keeps a typed title when the category changes', async () => {
    await openPlanner();
    await pressButton('Plan an act');
    await fillField('Title', 'Front shoes');

    await pressButton('Farrier', 'radio');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Front shoes');
  });

  it('starts a custom reminder from the selected preset', async () => {
    await openPlanner();
    await pressButton('Plan an act');
    await pressButton('15 minutes', 'radio');

    await pressButton('Custom', 'radio');

    expect(screen.getByLabelText('How long before')).toHaveDisplayValue('15');
  });

  it('promises no reminder while reminders are switched off', async () => {
    const { database } = await openPlanner();
    await act(() =>
      database.write((transaction) => updateNotificationPrefs(transaction, { reminders: false })),
    );

    await pressButton('Plan an act');

    expect(screen.getByText('Reminders are switched off')).toBeOnTheScreen();
    expect(screen.queryByText(/be reminded/)).not.toBeOnTheScreen();
  });

  it('reports an interval that is out of range', async () => {
    await openPlanner();
    await pressButton('Plan an act');
    await pressButton('Daily', 'radio');
    await fillField('Repeat every', '100');

    await pressButton('Save act');

    expect(screen.getByRole('alert', { name: 'Enter a whole number from 1 to 99.' })).toBeOnTheScreen();
  });

  it('shows an edit on the act’s screen', async () => {
    await openPlanner(weeklyAct);
    await pressButton(/^Farrier/);
    await pressButton('Edit act');

    await fillField('Title', 'Front shoes');
    await pressButton('Save act');

    expect(screen.getByRole('heading', { name: 'Front shoes' })).toBeOnTheScreen();
  });

  it('requests permission and schedules the first reminder on saving', async () => {
    const { services } = await openPlanner();
    await startActForApollo();
    await pressButton('1 hour', 'radio');

    await pressButton('Save act');

    expect(await services.notifications.listScheduled()).toHaveLength(1);
  });

  it('links to the system settings when permission is denied', async () => {
    const { services } = await openPlanner();
    services.notifications.setPermission('denied');
    await pressButton('Plan an act');

    await pressButton('Open Settings');

    expect(services.getOpenSettingsCount()).toBe(1);
  });
});
