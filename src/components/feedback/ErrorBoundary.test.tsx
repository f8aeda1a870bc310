import { renderAsync, screen } from '@testing-library/react-native';

import { pressControl } from '@/test/renderComponent';

import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

async function renderFailingChild() {
  const getText = jest.fn((): string => {
    throw new Error('SQLITE_CORRUPT');
  });
  const Child = () => <Text>{getText()}</Text>;
  await renderAsync(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return getText;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('shows the crash screen without the text of the error', async () => {
  await renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/SQLITE/)).toBeNull();
});

it('mounts the children again on Restart', async () => {
  const getText = await renderFailingChild();
  getText.mockReturnValue('Horses');

  await pressControl('Restart');

  expect(screen.getByText('Horses')).toBeOnTheScreen();
});
