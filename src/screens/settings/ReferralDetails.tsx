import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Column } from '@/components/layout/Column';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import type { Referral } from '@/models/records';
import { createThemedStyles } from '@/theme';
import { formatCount } from '@/utils/text';

import { VerifiedPhoneRow } from '../auth/VerifiedPhoneRow';

export function ReferralDetails({ referral }: { readonly referral: Referral }): ReactElement {
  const styles = useStyles();
  const { active, code, referredCount } = referral;

  return (
    <Column>
      <EmptyState
        isCompact
        illustration="referral"
        title="Invite other keepers"
        message={
          active
            ? 'They enter your code when they set up their profile.'
            : 'To activate your code, confirm your number by text message.'
        }
      />
      <Card isPadded style={styles.codeCard}>
        <Text variant="captionStrong" tone="neutral">
          Your referral code
        </Text>
        <Text
          selectable={active}
          variant="tabTitle"
          tone={active ? 'primary' : 'neutral'}
          allowFontScaling={false}
          style={styles.code}
        >
          {code}
        </Text>
        {active ? <Badge label="Active" tone="primary" icon="check" /> : <Badge label="Not active" />}
      </Card>
      <ListGroup>
        <VerifiedPhoneRow />
        <ListRow
          title={formatCount(referredCount, 'account')}
          subtitle="Signed up with your code"
          leading={<IconTile icon="account-multiple-plus-outline" tone="info" />}
        />
      </ListGroup>
    </Column>
  );
}

const useStyles = createThemedStyles(({ fontFamilies, spacing }) => ({
  codeCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  code: { fontFamily: fontFamilies.semiBold, letterSpacing: spacing.xxs },
}));
