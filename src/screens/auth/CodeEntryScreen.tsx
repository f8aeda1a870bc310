import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { FormErrorBanner } from '@/components/form/FormErrorBanner';
import { FormScrollView } from '@/components/form/FormScrollView';
import { OneTimeCodeField } from '@/components/form/OneTimeCodeField';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useCodeForm, type CodeFormOptions } from '@/hooks/account/useCodeForm';
import { formatPhone } from '@/models/phone';
import { createThemedStyles } from '@/theme';

type Props = CodeFormOptions & {
  readonly title: string;
  readonly phone: string;
  readonly submitLabel: string;
  /** Waits for the submit button, so that autofill alone destroys nothing. */
  readonly isDestructive?: boolean;
  /** Offers "Change number", which goes back. */
  readonly canChangeNumber?: boolean;
  readonly onBack: () => void;
};

export function CodeEntryScreen({
  title,
  phone,
  submitLabel,
  isDestructive = false,
  canChangeNumber = false,
  onBack,
  ...options
}: Props): ReactElement {
  const styles = useStyles();
  const { formik, isPending, errorMessage, resendDelaySeconds, resendCode } = useCodeForm(
    options,
    !isDestructive,
  );

  const footer = (
    <ActionBar>
      <Button
        label={submitLabel}
        tone={isDestructive ? 'danger' : 'primary'}
        isLoading={formik.isSubmitting}
        onPress={formik.handleSubmit}
      />
    </ActionBar>
  );
  return (
    <Screen header={<StackHeader title={title} onBack={onBack} />} footer={footer}>
      <FormScrollView formik={formik}>
        <Column gap="xs" style={styles.recipient}>
          <Text tone="neutral" align="center">
            We texted a code to
          </Text>
          <Text variant="title" align="center">
            {formatPhone(phone)}
          </Text>
        </Column>
        <OneTimeCodeField
          name="code"
          label="6-digit code"
          hint={errorMessage ? undefined : 'It expires after 5 minutes.'}
        />
        {errorMessage ? <FormErrorBanner title={errorMessage} /> : null}
        <View style={styles.links}>
          {resendDelaySeconds > 0 ? (
            <Text variant="label" tone="neutral" style={styles.countdown}>
              Resend in {resendDelaySeconds} s
            </Text>
          ) : (
            <Button
              label="Resend code"
              variant="text"
              size="small"
              isDisabled={isPending}
              onPress={resendCode}
            />
          )}
          {canChangeNumber && <Button label="Change number" variant="text" size="small" onPress={onBack} />}
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  recipient: { paddingVertical: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  countdown: { paddingHorizontal: spacing.card, fontVariant: ['tabular-nums'] },
}));
