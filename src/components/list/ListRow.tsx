import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { createThemedStyles, type TextVariant, type Tone } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useHasLargeText } from '../useHasLargeText';

export type ListRowContentProps = {
  readonly title: string;
  /** `name` for a horse or a place, `body` for a menu item. */
  readonly titleVariant?: TextVariant;
  readonly titleTone?: Tone;
  /** A caption above the title, for a row that shows a label and its value. */
  readonly overline?: string;
  readonly subtitle?: string | null;
  readonly subtitleTone?: Tone;
  readonly leading?: ReactNode;
  /** Further lines under the title, such as `IconText`. */
  readonly children?: ReactNode;
  readonly isDisabled?: boolean;
};

type Props = ListRowContentProps &
  Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
    /** Content that is pressed with the row, such as a badge. */
    readonly trailing?: ReactNode;
    /** A control of its own. It is rendered beside the row, because screen readers skip nested controls. */
    readonly action?: ReactNode;
    readonly hasChevron?: boolean;
    readonly onPress?: () => void;
  };

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleTone,
  overline,
  subtitle,
  subtitleTone = 'neutral',
  leading,
  children,
  isDisabled = false,
  trailing,
  action,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, !hasLargeText && styles.inlineContent];
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        {overline ? (
          <Text variant="caption" tone="neutral">
            {overline}
          </Text>
        ) : null}
        <Text variant={titleVariant} tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" tone="neutral" />}
    </>
  );

  return (
    <View style={[!hasLargeText && styles.row, isDisabled && styles.disabled]}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? (
        <View style={hasLargeText ? styles.stackedAction : [styles.trailing, styles.action]}>{action}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ opacities, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  disabled: { opacity: opacities.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  inlineContent: { flex: 1 },
  lines: { flex: 1 },
  trailing: { maxWidth: '42%' },
  action: { marginLeft: -spacing.iconGap, marginRight: spacing.card, paddingVertical: spacing.iconGap },
  stackedAction: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
}));
