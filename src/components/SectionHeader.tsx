import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, type Tone } from '@/theme';

import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  readonly title: string;
  readonly tone?: Tone;
  readonly action?: ButtonAction;
  readonly style?: StyleProp<ViewStyle>;
};

/** Includes the space above and below it, so it needs no gap in a list or a scroll view. */
export function SectionHeader({ title, tone = 'neutral', action, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="captionStrong" tone={tone} style={styles.text}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" tone="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { maxWidth: '100%' },
  // The touch target covers the header's padding, so an action does not make the header taller.
  action: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    paddingBottom: spacing.sm,
  },
}));
