import type { Horse } from '@/models/records';

import { pressButton, renderApp } from './renderApp';
import type { RecordSet } from './testDatabase';

/** Renders the app and opens a tab of the detail screen of `horse`. */
export async function renderHorseTab(horse: Horse, tabName: string, records: RecordSet = {}) {
  const device = await renderApp({ horse: [horse], ...records });
  await pressButton(new RegExp(`^${horse.name}`));
  await pressButton(tabName, 'tab');
  return device;
}
