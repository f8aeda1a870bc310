import { screen } from '@testing-library/react-native';

import { pressControl, renderComponent } from '@/test/renderComponent';

import { OptionSheet } from './OptionSheet';

it('dismisses the sheet before it runs the pressed option', async () => {
  const calls: string[] = [];
  const options = [{ label: 'PDF', onPress: () => calls.push('press') }];
  await renderComponent(
    <OptionSheet isVisible title="Export" options={options} onDismiss={() => calls.push('dismiss')} />,
  );

  await pressControl('PDF');

  expect(calls).toEqual(['dismiss', 'press']);
});

it('marks the selected option of a single choice as checked', async () => {
  const options = [
    { label: 'All places', isSelected: false, onPress: jest.fn() },
    { label: 'Main Barn', isSelected: true, onPress: jest.fn() },
  ];

  await renderComponent(<OptionSheet isVisible title="Place" options={options} onDismiss={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true, name: 'Main Barn' })).toBeOnTheScreen();
});
