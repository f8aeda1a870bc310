import type { ReactElement } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { SettingsSheet } from './SettingsSheet';
import { ShareFileSheet } from './ShareFileSheet';
import { ShareTextSheet } from './ShareTextSheet';
import { useObservable } from './observable';
import { activeBanner, activeSheet } from './systemState';

/** Renders what a phone's operating system draws above the app. */
export function SystemOverlays(): ReactElement {
  const banner = useObservable(activeBanner);
  const sheet = useObservable(activeSheet);
  return (
    <>
      {sheet?.type === 'file' && <ShareFileSheet file={sheet.file} />}
      {sheet?.type === 'text' && <ShareTextSheet text={sheet.text} />}
      {sheet?.type === 'settings' && <SettingsSheet notificationPermission={sheet.notificationPermission} />}
      {banner && <NotificationBanner banner={banner} />}
    </>
  );
}
