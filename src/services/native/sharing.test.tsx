import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharingService } from './sharing';

jest.mock('expo-sharing');

it('shares a file with the MIME type that Android needs', async () => {
  await createSharingService().shareFile({ uri: 'file:///a.csv', fileName: 'a.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv', dialogTitle: 'a.csv' });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createSharingService().shareText('My code is ABCD2345');

  expect(share).toHaveBeenCalledWith({ message: 'My code is ABCD2345' });
});
