import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, MAX_BAR_FONT_SCALE, useTheme } from '@/theme';

const SHUTTER_SIZE = 76;

type Props = {
  readonly isBusy: boolean;
  readonly canPick: boolean;
  readonly canCapture: boolean;
  readonly onPick: () => void;
  readonly onCapture: () => void;
  /** Shows the Done button. */
  readonly onDone?: () => void;
};

export function CameraControls({
  isBusy,
  canPick,
  canCapture,
  onPick,
  onCapture,
  onDone,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Touchable
          aria-label="Choose from library"
          disabled={!canPick}
          onPress={onPick}
          style={[styles.library, !canPick && styles.disabled]}
        >
          <Icon name="image-multiple-outline" color="onMedia" />
          <Text variant="captionStrong" color="onMedia" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Library
          </Text>
        </Touchable>
      </View>
      <Touchable
        aria-label="Take photo"
        aria-busy={isBusy}
        disabled={!canCapture}
        onPress={onCapture}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterDisc}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.mediaBackground} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {onDone && <Button label="Done" icon="check" size="small" isDisabled={isBusy} onPress={onDone} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, alignItems: 'center' },
  library: { alignItems: 'center', gap: spacing.xxs, padding: spacing.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.onMedia,
    borderRadius: radii.full,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onMedia,
  },
  disabled: { opacity: opacities.disabled },
}));
