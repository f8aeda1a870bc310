import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly numberOfLines?: number;
  readonly children: ReactNode;
};

/** A caption led by a small icon. */
export const IconText = memo(function IconText({
  icon,
  tone = 'neutral',
  numberOfLines,
  children,
}: Props): ReactElement {
  const { iconSizes, typography } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon name={icon} size={iconSizes.xs * fontScale} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
