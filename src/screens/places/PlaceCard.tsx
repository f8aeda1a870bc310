import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { HorseSummary } from '@/models/horse';
import { PLACE_TYPE_LABELS } from '@/models/labels';
import type { Place } from '@/models/records';
import { createThemedStyles, useTheme } from '@/theme';
import { formatCount } from '@/utils/text';

import { HorseAvatarStack } from '../shared/HorseAvatar';
import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

type Props = {
  readonly place: Place;
  readonly presentHorses: readonly HorseSummary[];
  readonly onPress: () => void;
};

export function PlaceCard({ place, presentHorses, onPress }: Props): ReactElement {
  const { sizes } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <ListGroup>
        <ListRow
          title={place.name}
          titleVariant="name"
          subtitle={place.address ?? PLACE_TYPE_LABELS[place.type]}
          leading={<IconTile {...PLACE_TYPE_ICONS[place.type]} shape="squircle" size={sizes.tileLarge} />}
          hasChevron
        />
        <View style={styles.footer}>
          {presentHorses.length > 0 && (
            <HorseAvatarStack horses={presentHorses} maxCount={isNarrow ? 4 : 5} />
          )}
          {presentHorses.length > 0 ? (
            <Text variant="caption">
              <Text variant="captionStrong">{formatCount(presentHorses.length, 'horse')}</Text> present
            </Text>
          ) : (
            <Text variant="caption" tone="neutral">
              No horses present
            </Text>
          )}
        </View>
      </ListGroup>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
}));
