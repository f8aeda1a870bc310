import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly numberOfLines?: number;
  readonly children: ReactNode;
};

/** A caption led by a small icon. */
export function IconText({ icon, tone = 'neutral', numberOfLines, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size="xs" tone={tone} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { height: typography.caption.lineHeight, justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
