import { fireEventAsync, screen } from '@testing-library/react-native';
import { type FormikValues, useFormikContext } from 'formik';

import { pressControl, renderForm } from '@/test/renderComponent';

import { ChipsField } from './ChipsField';
import { Disclosure } from './Disclosure';
import { TextField } from './TextField';

const PRODUCT_FIELD = <TextField name="product" label="Product" />;
const PRODUCT_ERROR = 'Enter the product.';
const INVALID_FORM = {
  initialValues: { product: '' },
  validate: (values: FormikValues) => (values.product ? {} : { product: PRODUCT_ERROR }),
};

describe('submitting', () => {
  it('submits the typed values', async () => {
    const { onSubmit } = await renderForm(PRODUCT_FIELD, INVALID_FORM);
    await fireEventAsync.changeText(screen.getByLabelText('Product'), 'Equest');

    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith({ product: 'Equest' });
  });

  it('ignores a second press while saving', async () => {
    const { onSubmit } = await renderForm(PRODUCT_FIELD, { initialValues: { product: 'Equest' } });
    onSubmit.mockReturnValue(new Promise(() => {}));
    await pressControl('Save');

    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

describe('errors', () => {
  it('shows no field error before the first submit', async () => {
    await renderForm(PRODUCT_FIELD, { ...INVALID_FORM, initialValues: { product: 'E' } });

    await fireEventAsync.changeText(screen.getByLabelText('Product'), '');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a field error after a failed submit', async () => {
    await renderForm(PRODUCT_FIELD, INVALID_FORM);

    await pressControl('Save');

    expect(screen.getByRole('alert', { name: PRODUCT_ERROR })).toBeOnTheScreen();
  });

  it('shows submitError as an alert', async () => {
    await renderForm(PRODUCT_FIELD, { ...INVALID_FORM, submitError: 'The phone is full.' });

    expect(screen.getByRole('alert', { name: 'The phone is full.' })).toBeOnTheScreen();
  });

  it('clears the error of a field whose onChange sets another field', async () => {
    function ProductChips() {
      const { setFieldValue } = useFormikContext();
      const options = [{ value: 'equest', label: 'Equest' }];
      return (
        <ChipsField
          name="product"
          label="Product"
          options={options}
          onChange={() => setFieldValue('dose', '1 ml')}
        />
      );
    }
    await renderForm(<ProductChips />, INVALID_FORM);
    await pressControl('Save');

    await pressControl('Equest', 'radio');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Disclosure', () => {
  const DISCLOSURE = (
    <Disclosure label="More details" fieldNames={['product']}>
      {PRODUCT_FIELD}
    </Disclosure>
  );

  it('hides fields that are empty', async () => {
    await renderForm(DISCLOSURE, INVALID_FORM);

    expect(screen.queryByLabelText('Product')).toBeNull();
  });

  it('opens when a field inside has an error', async () => {
    await renderForm(DISCLOSURE, INVALID_FORM);

    await pressControl('Save');

    expect(screen.getByText(PRODUCT_ERROR)).toBeOnTheScreen();
  });

  it('stays open when its prefilled field is emptied', async () => {
    await renderForm(DISCLOSURE, { initialValues: { product: 'Equest' } });

    await fireEventAsync.changeText(screen.getByLabelText('Product'), '');

    expect(screen.getByLabelText('Product')).toBeOnTheScreen();
  });
});
