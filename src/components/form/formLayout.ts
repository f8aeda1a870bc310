import { createContext } from 'react';
import { type HostInstance, Keyboard, type TextInput, type View } from 'react-native';

/** The views of one form, which `FormScrollView` shares with its fields. */
export type FormLayout = {
  readonly setContentView: (view: View | null) => void;
  /** Both register functions return a function that unregisters the view. */
  readonly registerInput: (input: TextInput) => () => void;
  readonly registerErrorView: (view: View) => () => void;
  /** Dismisses the keyboard when `input` is the last one. */
  readonly focusNextInput: (input: TextInput) => Promise<void>;
  readonly measureFirstErrorOffset: () => Promise<number | undefined>;
};

type PositionedView<Instance> = { readonly view: Instance; readonly x: number; readonly y: number };

export const FormLayoutContext = createContext<FormLayout | null>(null);

function registerView<Instance>(views: Set<Instance>, view: Instance): () => void {
  views.add(view);
  return () => void views.delete(view);
}

export function createFormLayout(): FormLayout {
  const inputs = new Set<TextInput>();
  const errorViews = new Set<View>();
  let contentView: View | null = null;

  // Conditional fields mount late, so the order of registration is not the order on screen.
  async function sortByPosition<Instance extends HostInstance>(
    views: Set<Instance>,
  ): Promise<PositionedView<Instance>[]> {
    const container = contentView;
    if (!container) return [];
    const positionedViews = await Promise.all(
      [...views].map(
        (view) =>
          new Promise<PositionedView<Instance>>((resolve) =>
            view.measureLayout(container, (x, y) => resolve({ view, x, y })),
          ),
      ),
    );
    return positionedViews.sort((left, right) => left.y - right.y || left.x - right.x);
  }

  return {
    setContentView: (view) => {
      contentView = view;
    },
    registerInput: (input) => registerView(inputs, input),
    registerErrorView: (view) => registerView(errorViews, view),
    focusNextInput: async (input) => {
      const sortedInputs = (await sortByPosition(inputs)).map(({ view }) => view);
      const nextInput = sortedInputs[sortedInputs.indexOf(input) + 1];
      if (nextInput) nextInput.focus();
      else Keyboard.dismiss();
    },
    measureFirstErrorOffset: async () => (await sortByPosition(errorViews))[0]?.y,
  };
}
