import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useRequiredContext } from '../useRequiredContext';
import { Dialog, type DialogProps, type DialogText } from './Dialog';

type ConfirmOptions = DialogText & { readonly confirmLabel: string; readonly isDestructive?: boolean };

type ChoiceOptions<Value> = DialogText & {
  readonly actions: readonly {
    readonly value: Value;
    readonly label: string;
    readonly isDestructive?: boolean;
  }[];
};

type DialogApi = {
  /** Resolves to false when the dialog is cancelled. */
  readonly confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the `value` of the pressed action, or to null when the dialog is cancelled. */
  readonly chooseAction: <const Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  /** Shows a dialog whose only button is "OK". */
  readonly showMessage: (options: DialogText) => Promise<void>;
};

const DialogContext = createContext<DialogApi | null>(null);

export function useDialog(): DialogApi {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

/** Shows one dialog at a time, in the order of the requests. */
export function DialogProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly DialogProps[]>([]);

  const api = useMemo((): DialogApi => {
    const queuedKeys = new Set<string>();

    function chooseAction<Value>({ actions, ...text }: ChoiceOptions<Value>): Promise<Value | null> {
      const key = JSON.stringify(text);
      // A double tap can request a dialog again before it covers the control.
      if (queuedKeys.has(key)) return Promise.resolve(null);
      queuedKeys.add(key);

      return new Promise((resolve) => {
        const closeDialog = (value: Value | null): void => {
          queuedKeys.delete(key);
          setQueue((dialogs) => dialogs.filter((queuedDialog) => queuedDialog !== dialog));
          resolve(value);
        };
        const dialog: DialogProps = {
          ...text,
          actions: actions.map((action) => ({ ...action, onPress: () => closeDialog(action.value) })),
          onCancel: () => closeDialog(null),
        };
        setQueue((dialogs) => [...dialogs, dialog]);
      });
    }

    return {
      chooseAction,
      confirmAction: async ({ confirmLabel, isDestructive, ...text }) =>
        (await chooseAction({ ...text, actions: [{ value: true, label: confirmLabel, isDestructive }] })) ??
        false,
      showMessage: async (text) => {
        await chooseAction({ cancelLabel: 'OK', ...text, actions: [] });
      },
    };
  }, []);

  return (
    <DialogContext value={api}>
      {children}
      {queue[0] && <Dialog {...queue[0]} />}
    </DialogContext>
  );
}
