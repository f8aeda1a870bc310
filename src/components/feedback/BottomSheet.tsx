import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export type SheetProps = {
  readonly isVisible: boolean;
  readonly title: string;
  readonly onDismiss: () => void;
};

type Props = SheetProps & {
  /** Buttons that stay under the content while it scrolls. */
  readonly footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling and padding to the children, for a virtualised list. */
  readonly isFullHeight?: boolean;
  readonly children: ReactNode;
};

/** On iOS a sheet covers system screens too: hide it before opening the share sheet or the photo picker. */
export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  footer,
  isFullHeight = false,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Overlay label={title} position="bottom" hasVirtualizedList={isFullHeight} onDismiss={onDismiss}>
      <View style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Dismiss" color="textMuted" onPress={onDismiss} />
        </View>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.section, isFullHeight && styles.listFooter]}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    marginTop: spacing.lg,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingTop: spacing.md },
  title: { flex: 1, paddingLeft: spacing.md },
  section: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  listFooter: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
