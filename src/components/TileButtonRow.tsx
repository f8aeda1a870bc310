import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, type Tone, TONES, useTheme } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With less window width per tile, each tile is sized by its label instead.
const MIN_EQUAL_TILE_WIDTH = 120;

type Props = { readonly actions: readonly (Required<ButtonAction> & { readonly tone: Tone })[] };

/** The main actions of a detail screen, each an icon above a label. */
export function TileButtonRow({ actions }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidths = width / fontScale / actions.length >= MIN_EQUAL_TILE_WIDTH;
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[
            styles.tile,
            hasEqualWidths && styles.equalTile,
            { backgroundColor: colors[TONES[tone].tint] },
          ]}
        >
          <Icon name={icon} size="md" tone={tone} />
          <Text variant="labelStrong" tone={tone} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.sm, borderRadius: radii.tile },
  equalTile: { flexBasis: 0 },
}));
