import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildHorse, buildPlace } from '@/test/builders';
import { flushUpdates } from '@/test/renderApp';
import { signInTestDevice } from '@/test/testAccount';
import { insertRecords, type RecordSet } from '@/test/testDatabase';

import { useListPlacesQuery } from './placesApi';
import { createAccountStore } from './store';

/** Returns the data of each render that storing `records` causes. */
async function listRendersAfterInsert(records: RecordSet) {
  const { account, database } = await signInTestDevice();
  const store = createAccountStore(account);
  const renders: unknown[] = [];
  renderHook(() => renders.push(useListPlacesQuery().data), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await flushUpdates();
  const initialRenderCount = renders.length;
  await act(() => insertRecords(database, records));
  await flushUpdates();
  return renders.slice(initialRenderCount);
}

describe('narrowQueryHook', () => {
  it('does not render when a refresh returns the same data', async () => {
    expect(await listRendersAfterInsert({ horse: [buildHorse()] })).toEqual([]);
  });

  it('renders once when a refresh returns other data', async () => {
    const place = buildPlace();

    expect(await listRendersAfterInsert({ place: [place] })).toEqual([[place]]);
  });
});
