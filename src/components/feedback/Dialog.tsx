import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { Column } from '../layout/Column';

export type DialogText = {
  readonly title: string;
  readonly message?: string;
  /** Defaults to "Cancel". */
  readonly cancelLabel?: string;
};

export type DialogProps = DialogText & {
  /** The first action is the main one. */
  readonly actions: readonly {
    readonly label: string;
    readonly isDestructive?: boolean;
    readonly onPress: () => void;
  }[];
  readonly onCancel: () => void;
};

export function Dialog({
  title,
  message,
  cancelLabel = 'Cancel',
  actions,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} position="center" onDismiss={onCancel}>
      <Card style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="neutral">{message}</Text> : null}
          </Column>
          <Column gap="sm">
            {actions.map(({ label, isDestructive, onPress }, index) => (
              <Button
                key={label}
                label={label}
                variant={index === 0 ? 'filled' : 'tonal'}
                tone={isDestructive ? 'danger' : 'primary'}
                onPress={onPress}
              />
            ))}
            <Button label={cancelLabel} variant="tonal" tone="neutral" onPress={onCancel} />
          </Column>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, sizes, spacing }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    marginVertical: spacing.xxl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
}));
