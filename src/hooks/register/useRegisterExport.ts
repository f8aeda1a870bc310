import { useRef, useState } from 'react';

import { useDialog } from '@/components/feedback/DialogProvider';
import { type ExportFormat, exportRegister } from '@/export/exportRegister';
import type { RegisterFilter } from '@/models/register/filter';
import { DiskFullError, PrintTimeoutError } from '@/services/errors';

import { useCountries } from '../account/useCountries';
import { getSaveErrorMessage } from '../saveErrorMessage';
import { useServices } from '../useServices';
import { useAccount } from '../useSession';

interface RegisterExport {
  readonly isExporting: boolean;
  readonly startExport: (format: ExportFormat) => void;
}

/** Creates the file and opens the share sheet. Sharing reports no success, because cancelling resolves too. */
export function useRegisterExport(filter: RegisterFilter): RegisterExport {
  const { database } = useAccount();
  const { documents, sharing, haptics } = useServices();
  const countries = useCountries();
  const { confirmAction } = useDialog();
  const [isExporting, setIsExporting] = useState(false);
  // A second tap can arrive before the state is rendered, and Android rejects concurrent shares.
  const isRunningRef = useRef(false);

  async function shareExport(format: ExportFormat): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsExporting(true);
    try {
      await sharing.shareFile(await exportRegister({ database, documents, countries }, filter, format));
    } finally {
      isRunningRef.current = false;
      setIsExporting(false);
    }
  }

  async function offerCsv(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'The PDF took too long',
      message: 'Export a CSV with the same records, or choose one place or a shorter period.',
      confirmLabel: 'Export as CSV',
    });
    if (isConfirmed) startExport('csv');
  }

  async function offerRetry(format: ExportFormat, error: unknown): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'The export didn’t finish',
      message:
        error instanceof DiskFullError ? getSaveErrorMessage(error) : 'Your records have not been changed.',
      confirmLabel: 'Try again',
    });
    if (isConfirmed) startExport(format);
  }

  function startExport(format: ExportFormat): void {
    shareExport(format).catch((error: unknown) => {
      haptics.playFeedback('error');
      return error instanceof PrintTimeoutError ? offerCsv() : offerRetry(format, error);
    });
  }

  return { isExporting, startExport };
}
