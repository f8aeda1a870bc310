import type { PhotoState } from '@/models/photo';
import type { PrescriptionPage, PrescriptionWithLinks } from '@/models/prescription';
import { formatCount, formatNameList, joinDetails } from '@/utils/text';

import { formatCareTitle } from './careText';

export interface TransferNotice {
  readonly direction: 'upload' | 'download';
  readonly title: string;
  readonly body: string;
}

/** "2 pages · Meloxicam", with the products of the linked care acts. */
export function describePrescription({ pages, careActs }: PrescriptionWithLinks): string {
  const products = formatNameList([...new Set(careActs.map(formatCareTitle))]);
  return joinDetails([formatCount(pages.length, 'page'), products]);
}

/** Returns null once every page is both on the server and on this device. */
export function describeTransfer(pages: readonly PrescriptionPage[]): TransferNotice | null {
  const countPages = (...states: PhotoState[]): number =>
    pages.filter((page) => states.includes(page.state)).length;
  const formatSubject = (state: PhotoState): string => formatCount(countPages(state), 'page is', 'pages are');
  const pendingUpload = { direction: 'upload', title: 'Pending upload' } as const;

  if (countPages('pending', 'uploading', 'failed') > 0) {
    const onlineCount = countPages('done', 'notDownloaded');
    const progress =
      onlineCount === 0
        ? 'Not stored online yet.'
        : `${onlineCount} of ${pages.length} pages ${onlineCount === 1 ? 'is' : 'are'} online.`;
    return { ...pendingUpload, body: `Saved on this phone. ${progress}` };
  }
  if (countPages('notOnServer') > 0) {
    return {
      ...pendingUpload,
      body: `${formatSubject('notOnServer')} still on another phone. Open Equistre there while online.`,
    };
  }
  if (countPages('notDownloaded') > 0) {
    return {
      direction: 'download',
      title: 'Pending download',
      body: `${formatSubject('notDownloaded')} not on this phone yet. Downloading needs a connection.`,
    };
  }
  return null;
}

/** "Retry page 3" or "Retry 2 pages". Null if no upload has failed. */
export function formatRetryLabel(pages: readonly PrescriptionPage[]): string | null {
  const pageNumbers = pages.flatMap((page, index) => (page.state === 'failed' ? [index + 1] : []));
  if (pageNumbers.length === 0) return null;
  return pageNumbers.length === 1 ? `Retry page ${pageNumbers[0]}` : `Retry ${pageNumbers.length} pages`;
}
