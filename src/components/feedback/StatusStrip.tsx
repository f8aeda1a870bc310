import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type Tone, TONES, useTheme } from '@/theme';

import type { IconName } from '../Icon';
import { IconText } from '../IconText';

type Props = { readonly icon: IconName; readonly message: string; readonly tone?: Tone };

/** One line of status that needs no action, such as being offline. */
export function StatusStrip({ icon, message, tone = 'neutral' }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.strip, { backgroundColor: colors[TONES[tone].tint] }]}>
      <IconText icon={icon} tone={tone}>
        {message}
      </IconText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  strip: { paddingHorizontal: spacing.card, paddingVertical: spacing.md, borderRadius: radii.input },
}));
