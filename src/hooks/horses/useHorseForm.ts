import type { FormikContextType } from 'formik';
import { useEffect, useRef, useState } from 'react';

import { formatMicrochip } from '@/models/horse';
import { horseFormSchema, type HorseFormValues, type HorseInput } from '@/models/horseForm';
import type { Horse } from '@/models/records';
import { useSaveHorseMutation } from '@/store/horsesApi';
import { combineDayAndTime, parseDateString, toDateString } from '@/utils/dates';

import { useDefaultValues } from '../useDefaultValues';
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
  /** Saves, then clears every field but the place and the time of the first entry. */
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

/** Keeps a first entry with the reason `birth` on the birth date, whichever of the two is set first. */
function useBirthEntryDate({ values, setFieldValue }: FormikContextType<HorseFormValues>): void {
  const { reason, birthDate, at } = values;
  useEffect(() => {
    const time = new Date(at);
    if (reason !== 'birth' || !birthDate || birthDate === toDateString(time)) return;
    void setFieldValue('at', combineDayAndTime(parseDateString(birthDate), time));
  }, [reason, birthDate, at, setFieldValue]);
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
      // The first entry is off screen after the reset. Asking for its reason again shows the kept place and time.
      resetForm({ values: { ...values, ...getDetailValues(), reason: null, counterpart: '' } });
      setResetCount((count) => count + 1);
    },
  });
  const { formik } = form.formProps;
  useDefaultValues(formik, getDetailValues(horse));
  useBirthEntryDate(formik);

  function saveAndAddAnother(): void {
    addAnotherValuesRef.current = formik.values;
    formik.handleSubmit();
  }

  return { ...form, saveAndAddAnother, resetCount };
}
