import { useFormikContext } from 'formik';
import { useRef } from 'react';

import type { RecentProduct } from '@/models/care/careAct';
import type { CareFormValues } from '@/models/care/careForm';
import { useListRecentProductsQuery } from '@/store/careApi';

interface RecentProducts {
  readonly products: readonly string[];
  /** Fills in the product, and its last dose and practitioner unless the keeper has typed their own. */
  readonly selectProduct: (product: string) => void;
}

export function useRecentProducts(): RecentProducts {
  const { values, setValues } = useFormikContext<CareFormValues>();
  const { currentData: recentProducts = [] } = useListRecentProductsQuery(values.kind);
  const selectionRef = useRef<RecentProduct>(undefined);

  function selectProduct(product: string): void {
    const previous = selectionRef.current;
    const selection = recentProducts.find((recent) => recent.product === product);
    const getValue = (field: 'dose' | 'practitioner'): string => {
      const isTyped = values[field].trim() !== '' && values[field] !== previous?.[field];
      return isTyped ? values[field] : (selection?.[field] ?? '');
    };
    selectionRef.current = selection;
    void setValues({ ...values, product, dose: getValue('dose'), practitioner: getValue('practitioner') });
  }

  return { products: recentProducts.map((recent) => recent.product), selectProduct };
}
