import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme';

import { Button, type ButtonAction } from '../Button';
import { Text } from '../Text';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';

// In a shorter window, at the normal font scale, the large illustration would push the action out of view.
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 700;

type Props = {
  readonly illustration: IllustrationName;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonAction;
  /** For use inside a list or a scroll view. Otherwise the state fills its parent and scrolls by itself. */
  readonly isCompact?: boolean;
  /** Content under the action, such as a progress indicator. */
  readonly children?: ReactNode;
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: Props): ReactElement {
  const { sizes } = useTheme();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isLarge = !isCompact && height / fontScale >= MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;

  const content = (
    <>
      <Illustration name={illustration} size={isLarge ? sizes.illustration : sizes.illustrationCompact} />
      <View style={[styles.lines, { maxWidth: sizes.paragraphWidth * fontScale }]}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'tonal' : 'filled'}
          size={isCompact ? 'small' : 'large'}
          style={styles.action}
        />
      )}
      {children}
    </>
  );

  if (isCompact) return <View style={styles.compact}>{content}</View>;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.full}
    >
      {content}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  full: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.screen,
    paddingBottom: spacing.xxl,
  },
  compact: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  lines: { width: '100%', gap: spacing.sm },
  action: { paddingHorizontal: spacing.xxl },
}));
