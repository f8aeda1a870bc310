import { parseDigits } from 'libphonenumber-js/mobile';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { BareTextInput } from '../BareTextInput';
import { Text } from '../Text';
import { Field, type FormFieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { useFormField } from './useFormField';

const CODE_LENGTH = 6;
// Finds the code in a pasted message that holds other numbers too.
const DELIMITED_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

type Props = Omit<FormFieldProps, 'isOptional'>;

function parseCode(text: string, previousCode: string): string {
  // A code that is pasted after existing digits replaces them.
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const match = DELIMITED_CODE_PATTERN.exec(appendedText) ?? DELIMITED_CODE_PATTERN.exec(text);
  // `parseDigits` also converts the digits of Arabic and full-width keypads.
  return parseDigits(match?.[0] ?? text).slice(0, CODE_LENGTH);
}

/** One invisible input over six cells, because autofill and paste need a single input. */
export function OneTimeCodeField({ name, label, hint }: Props): ReactElement {
  const styles = useStyles();
  const { value, error, setValue } = useFormField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
              style={styles.cell}
            >
              <Text variant="title" style={styles.digit}>
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </View>
        <BareTextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) => setValue(parseCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, fontFamilies, sizes, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: sizes.codeCell, justifyContent: 'center' },
  digit: { fontFamily: fontFamilies.medium },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
}));
