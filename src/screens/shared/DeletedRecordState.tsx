import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

export function DeletedRecordState({ recordName }: { readonly recordName: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="error"
      title={`This ${recordName} was deleted`}
      message="It was removed on this phone or on another device."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
