import { getButton, getField, getText, openTab, signIn, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';

test('a place added on one device appears on another', async ({ page, createDevice }) => {
  const { phone } = await signInWithRecords(page);
  const deviceB = await createDevice();
  await signIn(deviceB, phone);
  await openTab(deviceB, 'Places');

  await openTab(page, 'Places');
  await getButton(page, 'Add a place').click();
  await getField(page, 'Name').fill('Main Barn');
  await getButton(page, 'Save place').click();

  await expect(getText(deviceB, 'Main Barn')).toBeVisible();
});
