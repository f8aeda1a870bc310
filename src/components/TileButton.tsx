import type { ReactElement } from 'react';

import { createThemedStyles, type Tone, TONES, useTheme } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Required<ButtonAction> & { readonly tone?: Tone };

/** An icon above a label. Several of them share the width of a row. */
export function TileButton({ label, icon, onPress, tone = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon name={icon} size="md" tone={tone} />
      <Text variant="labelStrong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
}));
