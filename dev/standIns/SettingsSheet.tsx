import { IconTile } from '@/components/IconTile';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { SwitchRow } from '@/components/list/SwitchRow';
import type { PermissionStatus } from '@/services/permission';
import type { ReactElement } from 'react';

import { type Observable, useObservable } from './observable';
import { dismissSheet } from './systemState';

type Props = { readonly notificationPermission: Observable<PermissionStatus> };

export function SettingsSheet({ notificationPermission }: Props): ReactElement {
  const status = useObservable(notificationPermission);
  return (
    <BottomSheet isVisible title="Phone settings" onDismiss={dismissSheet}>
      <ListGroup>
        <SwitchRow
          title="Allow notifications"
          leading={<IconTile icon="bell-outline" />}
          isChecked={status === 'granted'}
          onChange={(isAllowed) => notificationPermission.setValue(isAllowed ? 'granted' : 'denied')}
        />
        <ListRow
          title="Camera"
          titleVariant="body"
          subtitle="Your browser controls this. Open the site settings beside the address bar."
          leading={<IconTile icon="camera-outline" />}
        />
      </ListGroup>
    </BottomSheet>
  );
}
