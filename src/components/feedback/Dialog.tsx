import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { Column } from '../layout/Column';
import { useIsNewlyShown } from '../useDoubleTapGuard';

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
  // A double tap on the control that opens a dialog must not also answer it.
  const isNewlyShown = useIsNewlyShown(actions);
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
      {isNewlyShown && (
        <View
          testID="double-tap-blocker"
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Overlay>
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
