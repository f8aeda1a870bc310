import { pressButton } from './support/actions';
import { captureScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test('centre and settings', async ({ page }) => {
  await page.clock.install();
  await signInToDemoAccount(page);
  // Reminders reach the centre when their time has passed.
  await page.clock.fastForward('24:00:00');
  await page.reload();
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'centre', 'Mark all as read');
  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'settings', 'Notify me about');
  await pressButton(page, /^Default reminder/);
  await captureScreen(page, 'settings-default-reminder', 'Remind me before');
});
