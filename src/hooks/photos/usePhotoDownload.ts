import { useEffect, useEffectEvent } from 'react';

import { DiskFullError } from '@/services/errors';

import { useFeedback } from '../useFeedback';
import { useAccount } from '../useSession';

/** On mount, downloads those of `photoKeys` that are not on this device. */
export function usePhotoDownload(photoKeys: readonly string[]): void {
  const { photos } = useAccount();
  const { runAction } = useFeedback();

  const downloadPhotos = useEffectEvent(async () => {
    try {
      await Promise.all(photoKeys.map(photos.downloadPhoto));
    } catch (error) {
      // The background transfer retries after any other failure, and each photo shows that it is waiting.
      if (error instanceof DiskFullError) throw error;
    }
  });

  useEffect(() => runAction(() => downloadPhotos()), [runAction]);
}
