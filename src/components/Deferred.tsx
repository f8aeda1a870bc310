import { useDeferredValue, type ReactNode } from 'react';

type Props = {
  /** False renders `children` at once, so that visible content is never outdated. */
  readonly isDeferred: boolean;
  readonly children: ReactNode;
};

/** Updates content that is out of view in a background render, after the rest of the screen. */
export function Deferred({ isDeferred, children }: Props): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isDeferred ? deferredChildren : children;
}
