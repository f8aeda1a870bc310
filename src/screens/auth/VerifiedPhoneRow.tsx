import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useAccount } from '@/hooks/useSession';
import { formatPhone } from '@/models/phone';

export function VerifiedPhoneRow(): ReactElement {
  const { phone } = useAccount();
  return (
    <ListRow
      title={formatPhone(phone)}
      subtitle="Verified number"
      leading={<IconTile icon="cellphone-check" tone="primary" />}
    />
  );
}
