import { prescriptionFormSchema, type PrescriptionDetails } from '@/models/prescription';
import { useSavePrescriptionMutation } from '@/store/prescriptionsApi';

import { useFeedback } from '../useFeedback';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

export interface PrescriptionFormOptions {
  /** Absent for a new prescription. */
  readonly prescriptionId?: string;
  readonly initialValues: PrescriptionDetails;
  readonly onSaved: (prescriptionId: string) => void;
}

export function usePrescriptionForm({
  prescriptionId,
  initialValues,
  onSaved,
}: PrescriptionFormOptions): ScreenForm<PrescriptionDetails> {
  const [savePrescription] = useSavePrescriptionMutation();
  const { showSuccess } = useFeedback();

  return useScreenForm<PrescriptionDetails, PrescriptionDetails>({
    initialValues,
    schema: prescriptionFormSchema,
    onSubmit: async (details) => {
      const savedId = await savePrescription({ ...details, id: prescriptionId }).unwrap();
      showSuccess('Prescription saved');
      onSaved(savedId);
    },
  });
}
