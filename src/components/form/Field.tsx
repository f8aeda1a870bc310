import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { IconText } from '../IconText';
import { Text } from '../Text';
import { useErrorViewRef } from './useErrorViewRef';

/** The props that every Formik-bound field takes. */
export type FormFieldProps = {
  /** The key in Formik's values. */
  readonly name: string;
  readonly label: string;
  /** Adds "(optional)" to the visible label. The accessible name stays `label`. */
  readonly isOptional?: boolean;
  readonly hint?: string;
};

type Props = Partial<Omit<FormFieldProps, 'name'>> & {
  /** Replaces the hint. */
  readonly error?: string;
  readonly children: ReactNode;
};

/** The label above a control and the hint or error under it. */
export function Field({ label, isOptional = false, hint, error, children }: Props): ReactElement {
  const styles = useStyles();
  const viewRef = useErrorViewRef(error);
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? (
        <Text variant="captionStrong" tone="neutral" style={styles.text}>
          {isOptional ? `${label} (optional)` : label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.text}>
          <IconText icon="alert-circle" tone="danger">
            {error}
          </IconText>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="neutral" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: spacing.iconGap },
  text: { paddingHorizontal: spacing.xs },
}));
