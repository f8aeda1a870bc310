import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type Tone, TONES, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { readonly label: string; readonly tone?: Tone; readonly icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[TONES[tone].tint] }]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  // Keeps the badge at its own width in a column, without overriding the alignment of a row.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
}));
