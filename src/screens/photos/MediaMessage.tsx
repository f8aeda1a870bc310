import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Column } from '@/components/layout/Column';
import { createThemedStyles } from '@/theme';

const ICON_TILE_SIZE = 72;

type Props = {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** Omits the icon and the message. */
  readonly isCompact?: boolean;
  /** The first action is the main one. */
  readonly actions?: readonly (ButtonAction & { readonly isDisabled?: boolean })[];
};

/** Fills the part of a `MediaScreen` where a picture cannot be shown, and says why. */
export function MediaMessage({ icon, title, message, isCompact = false, actions = [] }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!isCompact && <IconTile icon={icon} tone="accent" size={ICON_TILE_SIZE} />}
      <Column gap="sm" style={styles.section}>
        <Text role="heading" variant="heading" color="onMedia" align="center">
          {title}
        </Text>
        {!isCompact && (
          <Text color="onMedia" align="center">
            {message}
          </Text>
        )}
      </Column>
      <Column gap="sm" style={styles.section}>
        {actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 ? 'filled' : 'tonal'} />
        ))}
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
  },
  section: { width: sizes.paragraphWidth },
}));
