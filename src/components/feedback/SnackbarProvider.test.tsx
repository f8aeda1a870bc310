import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl, renderComponent } from '@/test/renderComponent';

import { Button } from '../Button';
import { Text } from '../Text';
import { Snackbar } from './Snackbar';
import { useSnackbar } from './SnackbarProvider';
import { Screen } from '../layout/Screen';
import { DOUBLE_TAP_INTERVAL_MS } from '../useDoubleTapGuard';

function SaveButton({ onUndo }: { readonly onUndo?: () => void }) {
  const { showSnackbar } = useSnackbar();
  const action = onUndo && { label: 'Undo', onPress: onUndo };
  return <Button label="Save" onPress={() => showSnackbar({ message: 'Entry recorded', action })} />;
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('announces the message to screen readers', async () => {
  await renderComponent(<SaveButton />);

  await pressControl('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Entry recorded');
});

it('hides a message after 4 seconds', async () => {
  await renderComponent(<SaveButton />);
  await pressControl('Save');

  advanceTime(4000);

  expect(screen.queryByText('Entry recorded')).toBeNull();
});

it('restarts the timeout when the same message is shown again', async () => {
  await renderComponent(<SaveButton />);
  await pressControl('Save');
  advanceTime(3000);

  await pressControl('Save');
  advanceTime(3000);

  expect(screen.getByText('Entry recorded')).toBeOnTheScreen();
});

it('runs the action and hides, so that the action cannot run twice', async () => {
  const onUndo = jest.fn();
  await renderComponent(<SaveButton onUndo={onUndo} />);
  await pressControl('Save');
  advanceTime(DOUBLE_TAP_INTERVAL_MS);

  await pressControl('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('ignores a press of the action that follows the save as quickly as a double tap', async () => {
  const onUndo = jest.fn();
  await renderComponent(<SaveButton onUndo={onUndo} />);
  await pressControl('Save');
  advanceTime(DOUBLE_TAP_INTERVAL_MS - 1);

  await pressControl('Undo');

  expect(onUndo).not.toHaveBeenCalled();
});

describe('position', () => {
  function ScreenStack({ names }: { readonly names: readonly string[] }) {
    return (
      <>
        <SaveButton />
        {names.map((name) => (
          <Screen key={name}>
            <Text>{name}</Text>
          </Screen>
        ))}
      </>
    );
  }

  async function showSnackbarOverTwoScreens() {
    await renderComponent(<ScreenStack names={['List', 'Form']} />);
    fireEvent(screen.getByText('Form'), 'layout', { nativeEvent: { layout: { y: 100, height: 600 } } });
    fireEvent(screen.getByText('List'), 'layout', { nativeEvent: { layout: { y: 100, height: 650 } } });
    await pressControl('Save');
  }

  function getSnackbarArea() {
    return screen.UNSAFE_getByType(Snackbar).parent;
  }

  it('ends where the content of the top screen ends', async () => {
    await showSnackbarOverTwoScreens();

    expect(getSnackbarArea()).toHaveStyle({ top: 0, height: 700 });
  });

  it('moves to the screen underneath when the top screen closes', async () => {
    await showSnackbarOverTwoScreens();

    await screen.rerenderAsync(<ScreenStack names={['List']} />);

    expect(getSnackbarArea()).toHaveStyle({ top: 0, height: 750 });
  });
});
