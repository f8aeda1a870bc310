import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Column } from '@/components/layout/Column';
import { createThemedStyles, useTheme } from '@/theme';

const ICON_TILE_SIZE = 72;

type Props = {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** Omits the icon and the message, and fills no button. */
  readonly isCompact?: boolean;
  /** The first action is the main one. */
  readonly actions?: readonly (ButtonAction & { readonly isDisabled?: boolean })[];
};

/** Fills the part of a `MediaScreen` where a picture cannot be shown, and says why. */
export function MediaMessage({ icon, title, message, isCompact = false, actions = [] }: Props): ReactElement {
  const { sizes } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const sectionStyle = [styles.section, { maxWidth: sizes.paragraphWidth * fontScale }];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!isCompact && <IconTile icon={icon} tone="accent" size={ICON_TILE_SIZE} />}
      <Column gap="sm" style={sectionStyle}>
        <Text role="heading" variant="heading" color="onMedia" align="center">
          {title}
        </Text>
        {!isCompact && (
          <Text color="onMedia" align="center">
            {message}
          </Text>
        )}
      </Column>
      <Column gap="sm" style={sectionStyle}>
        {actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 && !isCompact ? 'filled' : 'tonal'} />
        ))}
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
  },
  section: { width: '100%' },
}));
