import { useNavigation } from '@react-navigation/native';

import {
  careFormSchema,
  toCareFormValues,
  type CareFormOutput,
  type CareFormValues,
} from '@/models/care/careForm';
import {
  buildCompletionOffers,
  isOfferAccepted,
  type CompletionOffer,
  type PlannedActMatch,
} from '@/models/care/completionOffers';
import { CARE_KIND_TITLES, type PlannedActWithHorses } from '@/models/planner/plannedAct';
import type { CareKind } from '@/models/records';
import { useSaveCareMutation } from '@/store/careApi';
import { useListOpenHealthActsQuery } from '@/store/plannedActsApi';

import { useFeedback } from '../useFeedback';
import { useScreenForm, type ScreenForm } from '../useScreenForm';

export interface CareFormOptions {
  readonly horseIds: string[];
  readonly kind?: CareKind;
  /** The health act that the form was opened to complete. */
  readonly plannedAct?: PlannedActWithHorses | null;
}

interface CareForm extends ScreenForm<CareFormValues> {
  readonly offers: readonly CompletionOffer[];
  /** The planned acts that saving marks done. */
  readonly acceptedMatches: readonly PlannedActMatch[];
  readonly handleKindChange: (kind: CareKind) => void;
}

export function useCareForm({ horseIds, kind, plannedAct }: CareFormOptions): CareForm {
  const navigation = useNavigation();
  const [saveCare] = useSaveCareMutation();
  const { showSuccess } = useFeedback();

  // Other acts are only offered: one of the same kind can be for a different vaccine.
  function getDefaultActIds(careKind: CareKind): string[] {
    return plannedAct && (plannedAct.careKind ?? careKind) === careKind ? [plannedAct.id] : [];
  }

  const initialKind = kind ?? plannedAct?.careKind ?? (plannedAct ? 'veterinary' : 'vaccination');
  const form = useScreenForm<CareFormValues, CareFormOutput>({
    initialValues: {
      ...toCareFormValues(),
      horseIds,
      kind: initialKind,
      acceptedActIds: getDefaultActIds(initialKind),
    },
    schema: careFormSchema,
    onSubmit: async (output) => {
      const completions = acceptedMatches.map(({ act, horses }) => ({
        plannedActId: act.id,
        horseIds: horses.map((horse) => horse.id),
      }));
      const horseCount = await saveCare({ ...output, completions }).unwrap();
      const scope = horseCount > 1 ? ` for ${horseCount} horses` : '';
      showSuccess(`${CARE_KIND_TITLES[output.treatment.kind]} recorded${scope}`);
      navigation.goBack();
    },
  });

  const { values, setFieldValue } = form.formProps.formik;
  const { currentData: openActs = [] } = useListOpenHealthActsQuery({
    horseIds: values.horseIds,
    careKind: values.kind,
  });
  // `plannedAct` stays first once another device has completed it, so that its successor is not matched instead.
  const offers = buildCompletionOffers(plannedAct ? [plannedAct, ...openActs] : openActs, values.horseIds);
  const acceptedMatches = offers
    .filter((offer) => isOfferAccepted(offer, values.acceptedActIds))
    .flatMap((offer) => offer.matches);

  return {
    ...form,
    offers,
    acceptedMatches,
    handleKindChange: (nextKind) => void setFieldValue('acceptedActIds', getDefaultActIds(nextKind)),
  };
}
