import { type ReactElement, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { BareTextInput } from '../BareTextInput';
import { Text } from '../Text';
import { useHasLargeText } from '../useHasLargeText';
import { Field, type FormFieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { FormLayoutContext } from './formLayout';
import { useFormField } from './useFormField';

// maxLength would silently truncate pasted text, so the form's schema reports the length instead.
type Props = FormFieldProps &
  Omit<TextInputProps, 'value' | 'maxLength' | 'style' | 'onFocus' | 'onBlur' | 'onChangeText'> & {
    /** Called after the value is set, so it can set other fields or replace the value. */
    readonly onChangeText?: (text: string) => void;
    /** A control before the input, such as a country selector. */
    readonly leading?: ReactNode;
    /** A unit after the text, such as "days". */
    readonly suffix?: string;
  };

/** The return key moves to the next text field. Pass `returnKeyType="done"` to the last one. */
export function TextField({
  name,
  label,
  isOptional,
  hint,
  leading,
  suffix,
  multiline = false,
  onChangeText,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { value, error, setValue } = useFormField(name, onChangeText);
  const hasLargeText = useHasLargeText();
  const layout = useContext(FormLayoutContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => (inputRef.current ? layout?.registerInput(inputRef.current) : undefined), [layout]);

  function focusNextInput(): void {
    if (inputRef.current) void layout?.focusNextInput(inputRef.current);
  }

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <View style={[styles.controls, !hasLargeText && styles.row]}>
        {leading}
        <InputFrame isFocused={isFocused} hasError={Boolean(error)} style={!hasLargeText && styles.frame}>
          <BareTextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            autoComplete="off"
            multiline={multiline}
            {...(!multiline && {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: focusNextInput,
            })}
            {...inputProps}
            value={value ?? ''}
            onChangeText={setValue}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, multiline && styles.multiline]}
          />
          {suffix ? (
            <Text tone="neutral" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
        </InputFrame>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  frame: { flex: 1 },
  input: { flex: 1, minHeight: sizes.input, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  multiline: { minHeight: sizes.multilineInput, paddingVertical: spacing.card, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.card },
}));
