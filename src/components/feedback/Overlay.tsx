import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '@/theme';

const FADE_DURATION_MS = 180;

type WindowProps = {
  readonly label: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
};

// On iOS a Modal is a view controller, and presenting one (or a photo picker, or the share sheet) while
// another is open or closing fails. FullWindowOverlay is a plain view, so overlays can follow one another.
function IosWindow({ label, onDismiss, children }: WindowProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { opacity }]}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function ModalWindow({ label, onDismiss, children }: WindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

type Props = WindowProps & {
  readonly position: 'center' | 'bottom';
  /** Forces a Modal, which alone detaches a list from the scroll view that renders the overlay. */
  readonly hasVirtualizedList?: boolean;
};

/** Shows its children above the whole app, on a scrim that dismisses them. */
export function Overlay({ label, position, hasVirtualizedList, onDismiss, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const OverlayWindow = Platform.OS === 'ios' && !hasVirtualizedList ? IosWindow : ModalWindow;

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <OverlayWindow label={label} onDismiss={onDismiss}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onDismiss()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, styles[position], { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </OverlayWindow>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.screen },
  bottom: { justifyContent: 'flex-end' },
}));
