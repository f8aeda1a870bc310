import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderForm } from '@/test/renderComponent';

import { OneTimeCodeField } from './OneTimeCodeField';

async function changeCode(previousCode: string, text: string) {
  await renderForm(<OneTimeCodeField name="code" label="Code" />, {
    initialValues: { code: previousCode },
  });
  await fireEventAsync.changeText(screen.getByLabelText('Code'), text);
}

it.each([
  ['the sixth typed digit', '12345', '123456'],
  ['a digit of an Arabic keypad', '12345', '12345\u0666'],
  ['a pasted code with a space', '', '123 456'],
  ['a pasted message with other numbers', '', 'Valid for 5 minutes: 123456'],
  ['a code pasted over its own first digit', '1', '123 456'],
  ['a code pasted after other digits', '99', '99123456'],
])('reads the code from %s', async (_description, previousCode, text) => {
  await changeCode(previousCode, text);

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

it('ignores a letter', async () => {
  await changeCode('12345', '12345a');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12345');
});
