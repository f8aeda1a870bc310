import { getText, openTab } from '../support/app';
import { openHorse, pressButton } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

const DENIED_TITLE = 'Notifications are off on this phone';

test('centre and settings', async ({ page }) => {
  await page.clock.install();
  await signInToDemoAccount(page);
  // Reminders reach the centre when their time has passed.
  await page.clock.fastForward('24:00:00');
  await page.reload();
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'centre', 'Mark all as read');
  await pressButton(page, 'Mark all as read');
  await getText(page, 'Mark all as read').waitFor({ state: 'hidden' });
  await captureScreen(page, 'centre-read', 'Notifications');
  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'settings', 'Notify me about');
  await pressButton(page, /^Default reminder/);
  await captureScreen(page, 'settings-default-reminder', 'Remind me before');
});

test('denied permission and disabled reminders', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('notifications.permission', '"denied"'));
  await signInToDemoAccount(page);
  await openHorse(page, 'Bijou');
  await openTab(page, 'Care');
  await pressButton(page, 'Record care');
  await page.getByRole('switch', { name: /^Schedule next/ }).click();
  await captureScrolledScreen(page, 'denied-care-form', DENIED_TITLE);
  await page.reload();

  await pressButton(page, /^Notifications/);
  await pressButton(page, 'Notification settings');
  await captureScrolledScreen(page, 'denied-settings', DENIED_TITLE);
  await page.getByRole('switch', { name: /^Reminders/ }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Planner');
  await pressButton(page, 'Plan an act');
  await captureScrolledScreen(page, 'disabled-act-form', 'Reminders are switched off');
  await pressButton(page, 'Switch on');
  await captureScrolledScreen(page, 'denied-act-form', DENIED_TITLE);
});
