import type { Page } from '@playwright/test';

import { APOLLO, buildActDueAt, buildPlannerRecords } from '@/test/plannerRecords';

import { getButton, getField, getText, openTab, signIn, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';

const START_TIME = '2027-01-09T09:00+01:00';

function getReminderBanner(page: Page) {
  return page.getByRole('region', { name: 'Equistre banner' });
}

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function pickTime(page: Page, hour: string, minute: string) {
  await getButton(page, /^Time: /).click();
  await getRadio(page, `Hour ${hour}`).click();
  await getRadio(page, `Minute ${minute}`).click();
  await getButton(page, 'Set time').click();
}

/** Returns the times of the notifications that the browser's stand-in scheduler holds. */
function listScheduledTimes(page: Page) {
  return page.evaluate(() => {
    const scheduled: { fireAt: string }[] = JSON.parse(
      localStorage.getItem('notifications.scheduled') ?? '[]',
    );
    return scheduled.map(({ fireAt }) => fireAt);
  });
}

test('acceptance 7: a repeating deworming reminds, opens the Care form and repeats 3 months later', async ({
  page,
}) => {
  await page.clock.setFixedTime(START_TIME);
  await signInWithRecords(page, { horse: [APOLLO] });

  await test.step('plan it in 2 minutes, with a 1-minute reminder and a 3-month repeat', async () => {
    await openTab(page, 'Planner');
    await getButton(page, 'Plan an act').click();
    await getButton(page, /^Horses: /).click();
    await page.getByRole('checkbox', { name: 'Apollo' }).click();
    await getButton(page, 'Done').click();
    await getRadio(page, 'Deworming').click();
    await getButton(page, /^Date: /).click();
    await getRadio(page, '9 January 2027').click();
    await getButton(page, 'Set date').click();
    await pickTime(page, '09', '02');
    await getRadio(page, 'Monthly').click();
    await getField(page, 'Repeat every').fill('3');
    await getRadio(page, 'Custom').click();
    await getRadio(page, 'Minutes').click();
    await getField(page, 'How long before').fill('1');
    await getButton(page, 'Save act').click();

    await expect.poll(() => listScheduledTimes(page)).toEqual(['2027-01-09T08:01:00.000Z']);
  });

  await test.step('the reminder arrives and appears in the notification centre', async () => {
    await page.clock.setFixedTime('2027-01-09T09:01+01:00');

    await expect(getReminderBanner(page)).toContainText('Deworming today at 09:02');
    await getButton(page, 'Hide banner').click();
    await getButton(page, 'Notifications, 1 unread').click();
    await getButton(page, /^Deworming today at 09:02, Apollo/).click();
  });

  await test.step('marking it done opens a prefilled Care form', async () => {
    await getButton(page, 'Mark as done').click();

    await expect(getButton(page, /^Horses: Apollo/)).toBeVisible();
    await expect(getRadio(page, 'Deworming')).toBeChecked();
  });

  await test.step('saving the care creates the next occurrence', async () => {
    await getField(page, 'Product').fill('Equest');
    await getButton(page, 'Save care').click();
    await expect(getText(page, 'Completed')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await openTab(page, 'List');

    await expect(getText(page, '9 Apr, 09:02 Apollo')).toBeVisible();
  });
});

test('an act edited on one device reschedules its reminder on another', async ({ page, createDevice }) => {
  const deviceB = await createDevice();
  await page.clock.setFixedTime(START_TIME);
  await deviceB.clock.setFixedTime(START_TIME);
  const { phone } = await signInWithRecords(
    page,
    buildPlannerRecords(buildActDueAt('2027-01-09T14:00+01:00')),
  );
  await signIn(deviceB, phone);
  await openTab(deviceB, 'Planner');
  await getButton(deviceB, 'Allow notifications').click();
  await expect.poll(() => listScheduledTimes(deviceB)).toEqual(['2027-01-09T12:00:00.000Z']);

  await openTab(page, 'Planner');
  await getButton(page, /^Farrier/).click();
  await getButton(page, 'Edit act').click();
  await pickTime(page, '16', '30');
  await getButton(page, 'Save act').click();

  await expect.poll(() => listScheduledTimes(deviceB)).toEqual(['2027-01-09T14:30:00.000Z']);
  await deviceB.clock.setFixedTime('2027-01-09T15:30+01:00');
  await expect(getReminderBanner(deviceB)).toContainText('Farrier today at 16:30');
});
