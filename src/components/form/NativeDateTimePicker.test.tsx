import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderComponent } from '@/test/renderComponent';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 0, 5);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 60 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

async function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode: 'date',
    value: new Date(2027, 0, 9),
    maximumDate: new Date(2027, 0, 10),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  } as const;
  await renderComponent(<NativeDateTimePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  it('opens the system dialog with the value, the bounds and onDismiss', async () => {
    const { mode, value, maximumDate, onDismiss } = await renderPicker('android');

    expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({ mode, value, maximumDate, onDismiss }));
  });

  it('confirms the date that the dialog returns', async () => {
    const { onConfirm } = await renderPicker('android');

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('does not open the dialog again on a re-render', async () => {
    const props = await renderPicker('android');

    await screen.rerenderAsync(<NativeDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it is unmounted', async () => {
    await renderPicker('android');

    await screen.unmountAsync();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function pickDate() {
    fireEvent(screen.UNSAFE_getByType(SystemDateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_DATE);
  }

  it('confirms the picked date on "Set date"', async () => {
    const { onConfirm } = await renderPicker('ios');
    pickDate();

    await pressControl('Set date');

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('discards the picked date when the sheet is dismissed', async () => {
    const { onConfirm, onDismiss } = await renderPicker('ios');
    pickDate();

    await pressControl('Dismiss');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
