import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { Banner } from '@/components/feedback/Banner';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { formatOfflineMessage } from '@/hooks/account/requestErrorMessage';
import type { CodeFormOptions } from '@/hooks/account/useCodeForm';
import { useRequest } from '@/hooks/account/useRequest';
import { selectIsConnected } from '@/store/syncActivitySlice';
import { createThemedStyles } from '@/theme';

type Props = Pick<CodeFormOptions, 'subject' | 'requestCode'> & {
  readonly title: string;
  readonly buttonLabel: string;
  readonly isDestructive?: boolean;
  /** The screen that takes the code. */
  readonly codeRoute: 'ReferralCode' | 'DeleteAccountCode';
  readonly children: ReactNode;
};

/** Explains an action that needs a one-time code, and has the button that sends the code. */
export function CodeRequestScreen({
  subject,
  requestCode,
  title,
  buttonLabel,
  isDestructive = false,
  codeRoute,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isConnected = useSelector(selectIsConnected);
  const { isPending, errorMessage, runRequest } = useRequest(subject);
  const message = isConnected ? errorMessage : formatOfflineMessage(subject);

  async function sendCode(): Promise<void> {
    await requestCode();
    if (navigation.isFocused()) navigation.navigate(codeRoute);
  }

  const header = (
    <>
      <StackHeader title={title} onBack={navigation.goBack} />
      {message ? (
        <View style={styles.banner}>
          <Banner
            title={message}
            {...(isConnected ? { tone: 'danger' } : { tone: 'accent', icon: 'cloud-off-outline' })}
          />
        </View>
      ) : null}
    </>
  );
  const footer = (
    <ActionBar>
      <Button
        label={buttonLabel}
        tone={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        isDisabled={!isConnected}
        onPress={() => runRequest(sendCode)}
      />
    </ActionBar>
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
