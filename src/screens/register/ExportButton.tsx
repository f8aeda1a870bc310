import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { useRegisterExport } from '@/hooks/register/useRegisterExport';
import type { Place } from '@/models/records';
import type { RegisterFilter } from '@/models/register/filter';
import { ALL_PLACES_LABEL, formatDateRange } from '@/models/register/text';

import { ExportSheet } from './ExportSheet';

type Props = { readonly filter: RegisterFilter; readonly place: Place | undefined };

export function ExportButton({ filter, place }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isExporting, startExport } = useRegisterExport(filter);

  return (
    <>
      <Button
        label="Export"
        icon="export-variant"
        size="small"
        isLoading={isExporting}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ExportSheet
          placeLabel={place?.name ?? ALL_PLACES_LABEL}
          periodLabel={formatDateRange(filter)}
          onExport={startExport}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
