import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect } from 'react';

import type { FormSnapshot, InterruptedForm } from '@/models/photo';

import { useAccount } from '../useSession';

type RecoverableRoutes = Record<string, { interruptedForm?: InterruptedForm } | undefined>;

/** Reopens the form that Android destroyed behind the photo picker. Its photo field restores the input. */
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

interface RecoverableRoute extends Pick<FormSnapshot, 'route'> {
  readonly interruptedForm: InterruptedForm | undefined;
  /** Keeps a remounted field from restoring the input again. */
  readonly clearInterruptedForm: () => void;
}

/** Splits the current route into what opened it and what `useFormRecovery` added. */
export function useRecoverableRoute(): RecoverableRoute {
  const navigation = useNavigation<NavigationProp<RecoverableRoutes>>();
  const route = useRoute<RouteProp<RecoverableRoutes>>();
  const { interruptedForm, ...params } = route.params ?? {};
  return {
    route: { name: route.name, params },
    interruptedForm,
    clearInterruptedForm: () => navigation.setParams({ interruptedForm: undefined }),
  };
}
