import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';

import type { FormSnapshot, InterruptedForm } from '@/models/photo';

import { useAccount } from '../useSession';

type RecoverableRoutes = Record<string, { interruptedForm?: InterruptedForm } | undefined>;

interface RecoverableRoute extends Pick<FormSnapshot, 'route'> {
  readonly interruptedForm: InterruptedForm | undefined;
  /** Keeps a remounted field from restoring the input again. */
  readonly clearInterruptedForm: () => void;
}

/** Splits the current route into what opened it and what `useFormRecovery` added. */
export function useRecoverableRoute(): RecoverableRoute {
  const navigation = useNavigation<NavigationProp<RecoverableRoutes>>();
  const route = useRoute<RouteProp<RecoverableRoutes>>();
  const { photos } = useAccount();
  const { interruptedForm, ...params } = route.params ?? {};

  // The keeper can close the form while the picker is still copying the selection.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void photos.discardSnapshot()),
    [navigation, photos],
  );

  return {
    route: { name: route.name, params },
    interruptedForm,
    clearInterruptedForm: () => navigation.setParams({ interruptedForm: undefined }),
  };
}
