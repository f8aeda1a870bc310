import type { ReactElement } from 'react';

import { Field } from '@/components/form/Field';
import { useFormField } from '@/components/form/useFormField';
import { CheckboxRow } from '@/components/list/CheckboxRow';
import { ListGroup } from '@/components/list/ListGroup';
import { useNow } from '@/hooks/useNow';
import { type CompletionOffer, isOfferAccepted } from '@/models/care/completionOffers';
import { describeCompletionOffer } from '@/selectors/careText';
import { setMembership } from '@/utils/collections';

type Props = { readonly offers: readonly CompletionOffer[] };

export function CompletionOffersField({ offers }: Props): ReactElement | null {
  const { value: acceptedActIds, setValue } = useFormField<string[]>('acceptedActIds');
  const now = useNow();

  function setOfferAccepted({ matches }: CompletionOffer, isAccepted: boolean): void {
    const actIds = matches.map(({ act }) => act.id);
    setValue([...setMembership(new Set(acceptedActIds), actIds, isAccepted)]);
  }

  if (offers.length === 0) return null;
  return (
    <Field label="Mark as done in the planner">
      <ListGroup>
        {offers.map((offer) => (
          <CheckboxRow
            key={offer.title}
            title={offer.title}
            subtitle={describeCompletionOffer(offer, now)}
            isChecked={isOfferAccepted(offer, acceptedActIds)}
            onChange={(isChecked) => setOfferAccepted(offer, isChecked)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
