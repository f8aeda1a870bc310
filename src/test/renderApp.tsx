import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '@/App';
import type { DateTimePickerProps } from '@/components/form/DateTimePickerContext';
import { saveProfile } from '@/storage/repositories/profile';

import { closeTestDevice, relaunchTestDevice, signInTestDevice, type TestDevice } from './testAccount';
import { insertRecords, type RecordSet } from './testDatabase';

const renderedDevices: TestDevice[] = [];

/** The fake clock's time at the start of each screen test: 9 January 2027, 09:41 in Paris. */
const TEST_NOW = new Date('2027-01-09T08:41:00.000Z');

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
});

afterEach(async () => {
  for (const device of renderedDevices.splice(0)) await act(() => closeTestDevice(device));
});

function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}

/** Renders the whole app, with its real navigator, store and SQLite, on `device` as it is. */
export async function renderDevice(device: TestDevice) {
  renderedDevices.push(device);
  render(
    <App
      services={device.services}
      sessionManager={device.sessionManager}
      DateTimePicker={FakeDateTimePicker}
    />,
  );
  await flushUpdates();
}

/** Renders the app on the Horses tab of an account that holds `records`. */
export async function renderApp(records: RecordSet = {}, signedOutDevice?: TestDevice) {
  const device = await signInTestDevice(signedOutDevice);
  await device.database.write((transaction) =>
    saveProfile(transaction, { displayName: 'Test Yard', keeperNumber: 'FR-12 345', country: 'FR' }),
  );
  await device.account.sync.requestSync();
  await insertRecords(device.database, records);
  await renderDevice(device);
  return device;
}

/** Quits the rendered app and renders it again on the same storage. */
export async function relaunchApp() {
  const device = renderedDevices.pop()!;
  screen.unmount();
  await renderDevice(await relaunchTestDevice(device));
}

/** Runs the queries and renders that an action started. Timers are fake, so no real time passes. */
export async function flushUpdates() {
  // Each pass can mount a screen that starts further queries.
  for (let pass = 0; pass < 3; pass += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses a date or time button and confirms `localDateTime`, such as `2027-01-09T08:30`. */
export async function pickDateTime(buttonName: RegExp, localDateTime: string) {
  await pressButton(buttonName);
  await fillField('Date picker', localDateTime);
}
