import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { Column } from '../layout/Column';
import { DOUBLE_TAP_INTERVAL_MS } from '../useDoubleTapGuard';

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

/** A long message scrolls, so the buttons are always in view. */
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
        <ScrollView persistentScrollbar alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text tone="neutral">{message}</Text> : null}
        </ScrollView>
        <Column gap="sm" style={styles.actions}>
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
      </Card>
      <DoubleTapBlocker />
    </Overlay>
  );
}

/** Covers a new dialog, so that a double tap on the control that opened it cannot also answer it. */
function DoubleTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isBlocking) return null;
  return (
    <View
      testID="double-tap-blocker"
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ radii, shadows, sizes, spacing }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    marginVertical: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  text: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { padding: spacing.xl, paddingTop: spacing.md },
}));
