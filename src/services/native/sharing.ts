import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export function createSharingService(): SharingService {
  return {
    shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
    shareText: async (text) => {
      await Share.share({ message: text });
    },
  };
}
