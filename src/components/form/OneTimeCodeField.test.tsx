import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderForm } from '@/test/renderComponent';

import { OneTimeCodeField } from './OneTimeCodeField';

async function changeCode(previousCode: string, text: string) {
  const onComplete = jest.fn();
  await renderForm(<OneTimeCodeField name="code" label="Code" onComplete={onComplete} />, {
    initialValues: { code: previousCode },
  });
  await fireEventAsync.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

it.each([
  ['the sixth typed digit', '12345', '123456'],
  ['a pasted code with a space', '', '123 456'],
  ['a pasted message with other numbers', '', 'Valid for 5 minutes: 123456'],
  ['a code pasted over its own first digit', '1', '123 456'],
  ['a code pasted after other digits', '99', '99123456'],
])('completes with %s', async (_description, previousCode, text) => {
  const onComplete = await changeCode(previousCode, text);

  expect(onComplete.mock.calls).toEqual([['123456']]);
});

it('does not complete with five digits and a letter', async () => {
  const onComplete = await changeCode('12345', '12345a');

  expect(onComplete).not.toHaveBeenCalled();
});
