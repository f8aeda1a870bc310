import { placeFormSchema, type PlaceDetails, type PlaceFormValues } from '@/models/place';
import type { Place } from '@/models/records';
import { useSavePlaceMutation } from '@/store/placesApi';

import { useFeedback } from '../useFeedback';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

export function usePlaceForm(
  place: Place | undefined,
  onSaved: (placeId: string) => void,
): ScreenForm<PlaceFormValues> {
  const [savePlace] = useSavePlaceMutation();
  const { showSuccess } = useFeedback();

  return useScreenForm<PlaceFormValues, PlaceDetails>({
    initialValues: {
      name: place?.name ?? '',
      type: place?.type ?? 'stable',
      address: place?.address ?? '',
      placeCode: place?.placeCode ?? '',
    },
    schema: placeFormSchema,
    onSubmit: async (details) => {
      const placeId = await savePlace({ ...details, id: place?.id }).unwrap();
      showSuccess(`${details.name} ${place ? 'saved' : 'added'}`);
      onSaved(placeId);
    },
  });
}
