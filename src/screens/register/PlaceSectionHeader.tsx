import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Place } from '@/models/records';
import { createThemedStyles, useTheme } from '@/theme';
import { joinDetails } from '@/utils/text';

import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

type Props = {
  readonly place: Place;
  readonly total: string | undefined;
  /** A sticky header keeps to two lines, so that a long name cannot cover the rows. */
  readonly isSticky: boolean;
};

export function PlaceSectionHeader({ place, total, isSticky }: Props): ReactElement {
  const { sizes } = useTheme();
  const styles = useStyles();
  const numberOfLines = isSticky ? 1 : undefined;
  return (
    <View style={styles.header}>
      <IconTile {...PLACE_TYPE_ICONS[place.type]} shape="squircle" size={sizes.chip} />
      <View style={styles.lines}>
        <Text role="heading" variant="name" numberOfLines={numberOfLines}>
          {place.name}
        </Text>
        <Text variant="caption" tone="neutral" numberOfLines={numberOfLines}>
          {joinDetails([place.archived && 'Archived', place.placeCode, total])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  lines: { flex: 1 },
}));
