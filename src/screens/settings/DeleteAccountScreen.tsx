import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Banner } from '@/components/feedback/Banner';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import type { ScreenProps } from '@/navigation/routes';
import { createThemedStyles } from '@/theme';

import { CodeRequestScreen } from './CodeRequestScreen';

const DELETED_ITEMS: readonly { readonly icon: IconName; readonly title: string }[] = [
  { icon: 'horse-variant', title: 'Your horses, places and movements' },
  { icon: 'medical-bag', title: 'Care records and planned acts' },
  { icon: 'image-multiple-outline', title: 'Prescriptions and photos' },
  { icon: 'account-outline', title: 'Your profile and referral code' },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const styles = useStyles();
  const deletion = useAccountDeletion();
  const openRegister = (): void => navigation.popTo('Tabs', { screen: 'Register' });

  return (
    <CodeRequestScreen
      {...deletion}
      isDestructive
      title="Delete account"
      buttonLabel="Send code"
      codeRoute="DeleteAccountCode"
    >
      <Banner
        icon="book-open-outline"
        title="Keep a copy first"
        body="An inspector may still ask for your past records."
        actions={[{ label: 'Export the register', icon: 'export-variant', onPress: openRegister }]}
      />
      <SectionHeader title="What will be deleted for good" />
      <ListGroup>
        {DELETED_ITEMS.map(({ icon, title }) => (
          <ListRow
            key={icon}
            title={title}
            titleVariant="body"
            leading={<IconTile icon={icon} tone="danger" />}
          />
        ))}
      </ListGroup>
      <Text tone="neutral" style={styles.note}>
        They are erased from our server, from this phone, and from your other phones when they next connect.{' '}
        <Text variant="bodyStrong">This can’t be undone.</Text>
      </Text>
      <Text tone="neutral" style={styles.note}>
        We’ll text you a code to confirm.
      </Text>
    </CodeRequestScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
}));
