import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../useSession';

/** Reopens the form that was open when the system terminated the app. Its photo field restores the input. */
export function useFormRecovery(): void {
  const navigation = useNavigation();
  const { photos } = useAccount();

  useEffect(() => {
    async function reopenForm(): Promise<void> {
      const interruptedForm = await photos.takeInterruptedForm();
      if (!interruptedForm) return;
      const { name, params } = interruptedForm.route;
      navigation.dispatch(StackActions.push(name, { ...params, interruptedForm }));
    }
    // After a storage error the snapshot stays for the next launch.
    reopenForm().catch(() => undefined);
  }, [navigation, photos]);
}
