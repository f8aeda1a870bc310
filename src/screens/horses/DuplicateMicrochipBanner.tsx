import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { Horse } from '@/models/records';
import type { StackNavigation } from '@/navigation/routes';
import { useFindHorseWithSameMicrochipQuery } from '@/store/horsesApi';

/** Renders nothing unless another horse has the microchip of `horse`. */
export function DuplicateMicrochipBanner({ horse }: { readonly horse: Horse }): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const { currentData: otherHorse } = useFindHorseWithSameMicrochipQuery({
    id: horse.id,
    microchip: horse.microchip,
  });

  if (!otherHorse) return null;
  return (
    <Banner
      tone="danger"
      icon="alert"
      title="Needs review"
      body={`${otherHorse.name} has the same microchip. Correct the number, or delete the horse that was added twice.`}
      actions={[
        { label: 'Edit this horse', onPress: () => navigation.navigate('HorseForm', { horseId: horse.id }) },
        {
          label: 'Open the other',
          onPress: () => navigation.push('HorseDetail', { horseId: otherHorse.id }),
        },
      ]}
    />
  );
}
