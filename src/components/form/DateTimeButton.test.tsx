import { screen } from '@testing-library/react-native';

import { pressControl, renderForm } from '@/test/renderComponent';

import { DateField } from './DateField';
import { DateTimeField } from './DateTimeField';

describe('DateField', () => {
  const FIELD = <DateField name="day" label="Birth date" isOptional maximumDate={new Date(2020, 5, 15)} />;

  it('stores the picked day as a local date string', async () => {
    const { onSubmit } = await renderForm(FIELD, { initialValues: { day: '2018-03-01' } });

    await pressControl('Birth date: 1 Mar 2018');
    await pressControl('14 March 2018', 'radio');
    await pressControl('Set date');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith({ day: '2018-03-14' });
  });

  it('opens an empty field at maximumDate when today is later', async () => {
    await renderForm(FIELD, { initialValues: { day: null } });

    await pressControl('Birth date: Choose a date');

    expect(screen.getByRole('radio', { name: '15 June 2020' })).toBeChecked();
  });

  it('clears an optional date to null', async () => {
    const { onSubmit } = await renderForm(FIELD, { initialValues: { day: '2018-03-01' } });

    await pressControl('Clear birth date');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith({ day: null });
  });
});

describe('DateTimeField', () => {
  const FIELD = <DateTimeField name="at" label="Date and time" />;
  const initialValues = { at: '2021-03-22T07:00:42.123Z' };

  it('keeps the local time when the day moves across a daylight saving change', async () => {
    const { onSubmit } = await renderForm(FIELD, { initialValues });

    await pressControl('Date: 22 Mar 2021');
    await pressControl('29 March 2021', 'radio');
    await pressControl('Set date');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith({ at: '2021-03-29T06:00:00.000Z' });
  });

  it('stores the picked time to the minute, on the same day', async () => {
    const { onSubmit } = await renderForm(FIELD, { initialValues });

    await pressControl('Time: 08:00');
    await pressControl('Hour 17', 'radio');
    await pressControl('Minute 30', 'radio');
    await pressControl('Set time');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith({ at: '2021-03-22T16:30:00.000Z' });
  });
});
