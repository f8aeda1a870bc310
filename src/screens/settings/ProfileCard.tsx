import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ListRow } from '@/components/list/ListRow';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useAccount } from '@/hooks/useSession';
import { formatPhone } from '@/models/phone';
import { getInitials } from '@/models/profile';
import type { Profile } from '@/models/records';
import { createThemedStyles } from '@/theme';

export function ProfileCard({ profile }: { readonly profile: Profile }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { phone } = useAccount();
  const isNarrow = useIsNarrowWindow();

  const avatar = (
    <View aria-hidden style={styles.avatar}>
      <Text variant="name" color="onPrimary" allowFontScaling={false}>
        {getInitials(profile.displayName)}
      </Text>
    </View>
  );
  return (
    <Card>
      <ListRow
        hasChevron
        title={profile.displayName}
        titleVariant="name"
        subtitle={formatPhone(phone)}
        leading={isNarrow ? undefined : avatar}
        onPress={() => navigation.navigate('AccountDetails')}
      >
        {profile.keeperNumber ? (
          <Text variant="caption" tone="neutral">
            Keeper number {profile.keeperNumber}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tileLarge,
    height: sizes.tileLarge,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
