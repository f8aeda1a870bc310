import { useRef, useState } from 'react';

import { formatMicrochip } from '@/models/horse';
import { horseFormSchema, type HorseFormValues, type HorseInput } from '@/models/horseForm';
import type { Horse } from '@/models/records';
import { useSaveHorseMutation } from '@/store/horsesApi';

import { useFeedback } from '../useFeedback';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

interface HorseFormOptions {
  readonly horse?: Horse;
  /** Preselects the place of the first entry. */
  readonly placeId?: string;
  /** Not called by `saveAndAddAnother`. */
  readonly onSaved: (horseId: string) => void;
}

interface HorseForm extends ScreenForm<HorseFormValues> {
  /** Saves, then clears the horse's fields and keeps those of the first entry. */
  readonly saveAndAddAnother: () => void;
  readonly resetCount: number;
}

function getDetailValues(horse?: Horse): Pick<HorseFormValues, keyof HorseInput['details']> {
  return {
    photoKey: horse?.photoKey ?? null,
    name: horse?.name ?? '',
    sex: horse?.sex ?? null,
    idNumber: horse?.idNumber ?? '',
    microchip: formatMicrochip(horse?.microchip ?? ''),
    birthDate: horse?.birthDate ?? null,
    breed: horse?.breed ?? '',
    colour: horse?.colour ?? '',
    ownerDetails: horse?.ownerDetails ?? '',
  };
}

export function useHorseForm({ horse, placeId, onSaved }: HorseFormOptions): HorseForm {
  const [saveHorse] = useSaveHorseMutation();
  const { showSuccess } = useFeedback();
  const [openedAt] = useState(() => new Date().toISOString());
  const [resetCount, setResetCount] = useState(0);
  // The values that "Save and add another" submitted. An edit replaces the object, which cancels the request.
  const addAnotherValuesRef = useRef<HorseFormValues | null>(null);

  const form = useScreenForm<HorseFormValues, HorseInput>({
    initialValues: {
      ...getDetailValues(horse),
      placeId: placeId ?? null,
      at: openedAt,
      reason: null,
      counterpart: '',
    },
    schema: horseFormSchema,
    onSubmit: async (input, values, { resetForm }) => {
      const shouldAddAnother = values === addAnotherValuesRef.current;
      addAnotherValuesRef.current = null;
      const horseId = await saveHorse({ ...input, id: horse?.id }).unwrap();
      showSuccess(`${input.details.name} ${horse ? 'saved' : 'added'}`);
      if (!shouldAddAnother) return onSaved(horseId);
      resetForm({ values: { ...values, ...getDetailValues() } });
      setResetCount((count) => count + 1);
    },
  });

  function saveAndAddAnother(): void {
    const { values, handleSubmit } = form.formProps.formik;
    addAnotherValuesRef.current = values;
    handleSubmit();
  }

  return { ...form, saveAndAddAnother, resetCount };
}
