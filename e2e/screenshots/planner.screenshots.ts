import { buildHorse, buildPlannedAct } from '@/test/builders';
import { buildActDueAt, buildPlannerRecords, WEEKLY } from '@/test/plannerRecords';

import { openTab, signInWithRecords } from '../support/app';
import { pressButton, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test('views, detail and form', async ({ page }) => {
  await signInToDemoAccount(page);
  await openTab(page, 'Planner');
  await captureScreen(page, 'month-permission-prompt', 'Overdue');
  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'month', 'Overdue');
  await pressButton(page, /^Mark Deworming done/);
  await captureScreen(page, 'care-form', 'Save care');
  await pressButton(page, 'Close');
  await openTab(page, 'List');
  await captureScreen(page, 'list', 'Farrier');

  await pressButton(page, /^Deworming/);
  await captureScreen(page, 'detail', 'Mark as done');
  await pressButton(page, 'Delete act');
  await captureScreen(page, 'detail-delete-dialog', 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit act');
  await captureScreen(page, 'edit', 'Edit planned act');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Done and skipped');
  await captureScreen(page, 'history', 'Skipped');
  await pressButton(page, /^Deworming/);
  await captureScreen(page, 'history-detail', 'Mark as planned');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Plan an act');
  await captureScreen(page, 'form', 'Save act');
  await selectRadio(page, 'Monthly');
  await selectRadio(page, 'Custom');
  await captureScrolledScreen(page, 'form-reminder', 'How long before');
  await pressButton(page, 'Save act');
  await captureScreen(page, 'form-errors', /^Choose (at least|a horse)/);
});

test('completion of the only act', async ({ page }) => {
  const horse = buildHorse();
  await signInWithRecords(page, { horse: [horse], plannedAct: [buildPlannedAct({ horseIds: [horse.id] })] });
  await openTab(page, 'Planner');
  await pressButton(page, 'Allow notifications');
  await openTab(page, 'List');
  await pressButton(page, 'Done and skipped');
  await captureScreen(page, 'history-empty', 'Nothing here yet');
  await pressButton(page, 'Back');
  await pressButton(page, /^Mark .*done/);
  await captureScreen(page, 'list-all-done', 'All done');
});

test('later occurrence of a repeating act', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T09:00+01:00');
  await signInWithRecords(page, buildPlannerRecords(buildActDueAt('2027-01-12T08:00+01:00', WEEKLY)));
  await openTab(page, 'Planner');
  await pressButton(page, 'Allow notifications');
  await pressButton(page, /^19 January 2027/);
  await captureScrolledScreen(page, 'month-repeat', 'Repeat');
});
