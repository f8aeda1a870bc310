import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useCareForm, type CareFormOptions } from '@/hooks/care/useCareForm';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPlannedActQuery } from '@/store/plannedActsApi';
import { combineQueries } from '@/store/queryResult';

import { CareFields, CareKindField } from './CareFields';
import { CompletionOffersField } from './CompletionOffersField';
import { HorsePickerField } from '../shared/HorsePickerField';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function CareFormScreen({ route }: ScreenProps<'CareForm'>): ReactElement {
  const { horseIds, kind, plannedActId } = route.params;
  // The combined result is never null, so the form keeps its input if the planned act is deleted meanwhile.
  const query = combineQueries({ plannedAct: useGetPlannedActQuery(plannedActId ?? skipToken) });

  if (!plannedActId) return <CareForm horseIds={horseIds} kind={kind} />;
  return (
    <ScreenQueryBoundary query={query}>
      {({ plannedAct }) => <CareForm horseIds={horseIds} kind={kind} plannedAct={plannedAct} />}
    </ScreenQueryBoundary>
  );
}

function CareForm(options: CareFormOptions): ReactElement {
  const { formProps, offers, acceptedMatches, handleKindChange } = useCareForm(options);
  const horseCount = formProps.formik.values.horseIds.length;

  return (
    <FormScreen
      {...formProps}
      title="Record care"
      submitLabel={horseCount > 1 ? `Save for ${horseCount} horses` : 'Save care'}
    >
      <HorsePickerField name="horseIds" />
      <CareKindField onChange={handleKindChange} />
      <CompletionOffersField offers={offers} />
      <CareFields acceptedMatches={acceptedMatches} />
    </FormScreen>
  );
}
