import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ColorSchemeContext, createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';

type Props = {
  readonly title: string;
  readonly closeLabel: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
};

/** The frame of the camera and the page viewer, which are dark in both colour schemes. */
export function MediaScreen({ title, closeLabel, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { hideSnackbar } = useSnackbar();

  // A snackbar of the previous screen would cover the controls.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon="close" label={closeLabel} color="onMedia" onPress={onClose} />
        <Text
          role="heading"
          variant="heading"
          color="onMedia"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
}));
