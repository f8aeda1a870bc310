import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InputFrame } from './InputFrame';

export type SelectButtonProps = {
  /** The accessible name is "label: text". */
  readonly label: string;
  readonly text: string | null;
  readonly placeholder?: string;
  readonly icon?: IconName;
  readonly hasDropdown?: boolean;
  readonly hasError?: boolean;
  readonly onPress: () => void;
  /** Shows a clear button while there is a `text`. */
  readonly onClear?: () => void;
  readonly style?: StyleProp<ViewStyle>;
};

/** Looks like an input and opens a picker. */
export function SelectButton({
  label,
  text,
  placeholder = 'Choose',
  icon,
  hasDropdown = false,
  hasError,
  onPress,
  onClear,
  style,
}: SelectButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <InputFrame hasError={hasError} style={style}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={() => onPress()}
        style={styles.button}
      >
        {icon && <Icon name={icon} size="md" tone="neutral" />}
        <Text variant="bodyLarge" color={text === null ? 'textMuted' : 'text'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        {hasDropdown && <Icon name="chevron-down" size="md" tone="neutral" />}
      </Touchable>
      {onClear && text !== null && (
        <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} color="textMuted" onPress={onClear} />
      )}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
