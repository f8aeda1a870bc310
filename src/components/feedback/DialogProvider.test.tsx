import { act, screen } from '@testing-library/react-native';

import { pressControl, renderComponent } from '@/test/renderComponent';

import { Button } from '../Button';
import { DOUBLE_TAP_INTERVAL_MS } from '../useDoubleTapGuard';
import { useDialog } from './DialogProvider';

const DELETE_OPTIONS = { title: 'Delete Éclair?', confirmLabel: 'Delete' };

async function openDialog(requestDialog: (dialog: ReturnType<typeof useDialog>) => Promise<unknown>) {
  const onResult = jest.fn();
  function Trigger() {
    const dialog = useDialog();
    return <Button label="Open" onPress={() => void requestDialog(dialog).then(onResult)} />;
  }
  await renderComponent(<Trigger />);
  await pressControl('Open');
  return onResult;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['blocks', DOUBLE_TAP_INTERVAL_MS - 1, 1],
  ['accepts', DOUBLE_TAP_INTERVAL_MS, 0],
])('%s touches %i ms after opening', async (_outcome, delayMs, expectedBlockerCount) => {
  await openDialog(({ confirmAction }) => confirmAction(DELETE_OPTIONS));

  act(() => jest.advanceTimersByTime(delayMs));

  expect(screen.queryAllByTestId('double-tap-blocker')).toHaveLength(expectedBlockerCount);
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (label, expectedResult) => {
  const onResult = await openDialog(({ confirmAction }) => confirmAction(DELETE_OPTIONS));

  await pressControl(label);

  expect(onResult).toHaveBeenCalledWith(expectedResult);
  expect(screen.queryByText(DELETE_OPTIONS.title)).toBeNull();
});

it('resolves a choice to the value of the pressed action', async () => {
  const actions = [
    { value: 'move', label: 'Move horses' },
    { value: 'archive', label: 'Archive anyway' },
  ];
  const onResult = await openDialog(({ chooseAction }) => chooseAction({ title: 'Archive?', actions }));

  await pressControl('Archive anyway');

  expect(onResult).toHaveBeenCalledWith('archive');
});

it('queues a dialog that is requested while another is open', async () => {
  const onResult = await openDialog(({ confirmAction }) =>
    Promise.all([
      confirmAction(DELETE_OPTIONS),
      confirmAction({ title: 'Sign out?', confirmLabel: 'Sign out' }),
    ]),
  );

  await pressControl('Cancel');
  await pressControl('Sign out');

  expect(onResult).toHaveBeenCalledWith([false, true]);
});

it('blocks touches again when a queued dialog opens', async () => {
  await openDialog(({ confirmAction, showMessage }) =>
    Promise.all([confirmAction(DELETE_OPTIONS), showMessage({ title: 'Export failed' })]),
  );
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));

  await pressControl('Delete');

  expect(screen.getByTestId('double-tap-blocker')).toBeOnTheScreen();
});

it('cancels a request for the dialog that is already open', async () => {
  const onResult = await openDialog(({ confirmAction }) =>
    Promise.all([confirmAction(DELETE_OPTIONS), confirmAction(DELETE_OPTIONS)]),
  );

  await pressControl('Delete');

  expect(onResult).toHaveBeenCalledWith([true, false]);
});
