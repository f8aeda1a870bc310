import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';

import type { ButtonAction } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsNewlyShown } from '../useDoubleTapGuard';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export type SnackbarOptions = { readonly message: string; readonly action?: ButtonAction };

type Props = { readonly options: SnackbarOptions; readonly onHide: () => void };

export function Snackbar({ options, onHide }: Props): ReactElement {
  const styles = useStyles();
  const { message, action } = options;
  // Undo appears where a form's Save button was, so the second tap of a double tap must not reach it.
  const isNewlyShown = useIsNewlyShown(options);

  // Depends on the identity of `options`, so repeating a message announces it again and restarts the timeout.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
    const timeout = setTimeout(onHide, options.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [options, onHide]);

  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.snackbar, !action && styles.passive]}>
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="label"
        color="onInverseSurface"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable disabled={isNewlyShown} onPress={handleActionPress} style={styles.action}>
          <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="labelStrong" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.sheetWidth,
    borderRadius: radii.input,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, padding: spacing.lg },
  action: { alignSelf: 'stretch', justifyContent: 'center', maxWidth: '50%', paddingHorizontal: spacing.lg },
}));
