import { describe, expect, it } from 'vitest';

import type { PhotoState } from '@/models/photo';

import { describeTransfer, formatRetryLabel } from './prescriptionText';

function buildPages(...states: PhotoState[]) {
  return states.map((state, index) => ({ remoteKey: `key-${index}`, state }));
}

describe('describeTransfer', () => {
  it('returns null when every page is done', () => {
    expect(describeTransfer(buildPages('done', 'done'))).toBeNull();
  });

  it.each(['pending', 'uploading', 'failed', 'notOnServer'] as const)(
    'reports a %s page as pending upload',
    (state) => {
      expect(describeTransfer(buildPages('done', state))?.title).toBe('Pending upload');
    },
  );

  it('counts the pages that are online', () => {
    expect(describeTransfer(buildPages('done', 'pending', 'failed'))?.body).toBe(
      'Saved on this phone. 1 of 3 pages is online.',
    );
  });

  it('reports a page that this device has not fetched as pending download', () => {
    expect(describeTransfer(buildPages('notDownloaded'))?.title).toBe('Pending download');
  });
});

describe('formatRetryLabel', () => {
  it('names the only failed page', () => {
    expect(formatRetryLabel(buildPages('done', 'pending', 'failed'))).toBe('Retry page 3');
  });

  it('counts several failed pages', () => {
    expect(formatRetryLabel(buildPages('failed', 'done', 'failed'))).toBe('Retry 2 pages');
  });
});
