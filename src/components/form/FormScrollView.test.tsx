import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { pressControl, renderForm } from '@/test/renderComponent';

import { TextField } from './TextField';

const initialValues = { batch: '', dose: '' };
const FIELDS = (
  <>
    <TextField name="batch" label="Batch" />
    <TextField name="dose" label="Dose" />
  </>
);

// Jest computes no layout, so the fields' y offsets are supplied in the order in which they mounted.
function mockFieldOffsets(offsets: number[]) {
  for (const y of offsets) {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_container, onSuccess) => onSuccess(0, y, 0, 0));
  }
}

beforeEach(() => jest.clearAllMocks());

it('scrolls to just above the topmost error after a failed submit', async () => {
  await renderForm(FIELDS, { initialValues, validate: () => ({ batch: 'Too long.', dose: 'Too long.' }) });
  mockFieldOffsets([500, 300]);

  await pressControl('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 284 });
});

it('focuses the next input on screen when the return key is pressed', async () => {
  await renderForm(FIELDS, { initialValues });
  mockFieldOffsets([500, 300]);

  await fireEventAsync(screen.getByLabelText('Dose'), 'submitEditing');

  const focusedInputs = jest.mocked(TextInput.prototype.focus).mock.contexts;
  expect(focusedInputs).toMatchObject([{ props: { 'aria-label': 'Batch' } }]);
});

it('dismisses the keyboard when the return key is pressed in the last input', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderForm(FIELDS, { initialValues });
  mockFieldOffsets([100, 200]);

  await fireEventAsync(screen.getByLabelText('Dose'), 'submitEditing');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
