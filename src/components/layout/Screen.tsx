import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

import { useScrollProps } from './useScrollProps';
import { useSnackbarBoundary } from '../feedback/useSnackbarBoundary';

type Props = {
  /** A `TabHeader` or a `StackHeader`. */
  readonly header?: ReactNode;
  /** An `ActionBar`. It stays above the keyboard, and snackbars stay above it. */
  readonly footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  readonly hasTabBar?: boolean;
  /** Wraps the children in a padded scroll view. A list spreads `useScrollProps()` instead. */
  readonly isScrollable?: boolean;
  readonly extendsUnderStatusBar?: boolean;
  readonly children: ReactNode;
};

export function Screen({
  header,
  footer,
  hasTabBar = false,
  isScrollable = false,
  extendsUnderStatusBar = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollProps();
  const handleContentLayout = useSnackbarBoundary();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const paddingTop = extendsUnderStatusBar ? 0 : insets.top;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so that inset is not needed above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header}
      <View onLayout={handleContentLayout} style={[styles.content, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? <ScrollView {...scrollProps}>{children}</ScrollView> : children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
