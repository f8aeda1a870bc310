import { placeFormSchema, type PlaceDetails, type PlaceFormValues } from '@/models/place';
import type { Place } from '@/models/records';
import { useSavePlaceMutation } from '@/store/placesApi';

import { useDefaultValues } from '../useDefaultValues';
import { useFeedback } from '../useFeedback';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

export function usePlaceForm(place: Place | undefined, onSaved: () => void): ScreenForm<PlaceFormValues> {
  const [savePlace] = useSavePlaceMutation();
  const { showSuccess } = useFeedback();
  const storedValues: PlaceFormValues = {
    name: place?.name ?? '',
    type: place?.type ?? 'stable',
    address: place?.address ?? '',
    placeCode: place?.placeCode ?? '',
  };

  const form = useScreenForm<PlaceFormValues, PlaceDetails>({
    initialValues: storedValues,
    schema: placeFormSchema,
    onSubmit: async (details) => {
      await savePlace({ ...details, id: place?.id }).unwrap();
      showSuccess(`${details.name} ${place ? 'saved' : 'added'}`);
      onSaved();
    },
  });
  useDefaultValues(form.formProps.formik, storedValues);

  return form;
}
