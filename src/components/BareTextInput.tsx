import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme';

type Props = TextInputProps & { readonly ref?: Ref<TextInput> };

/** A themed TextInput without a frame. */
export function BareTextInput({ style, ...inputProps }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
}));
