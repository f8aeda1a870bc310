import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Entity } from '@/models/records';

/** Returns a function that opens the screen of a record. That screen says so if the record was deleted. */
export function useOpenRecord(): (entity: Entity, id: string) => void {
  const navigation = useNavigation();

  return useCallback(
    (entity, id) => {
      switch (entity) {
        case 'horse':
          return navigation.navigate('HorseDetail', { horseId: id });
        case 'place':
          return navigation.navigate('PlaceDetail', { placeId: id });
        case 'movement':
          return navigation.navigate('MovementEdit', { movementId: id });
        case 'careAct':
          return navigation.navigate('CareEdit', { careActId: id });
        case 'prescription':
          return navigation.navigate('PrescriptionDetail', { prescriptionId: id });
        case 'plannedAct':
          return navigation.navigate('PlannedActDetail', { plannedActId: id });
        case 'profile':
          return navigation.navigate('AccountDetails');
        case 'notificationPrefs':
          return navigation.navigate('NotificationSettings');
        case 'referral':
          return navigation.navigate('Referral');
      }
    },
    [navigation],
  );
}
