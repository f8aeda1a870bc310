import { useState } from 'react';

import { setMembership } from '@/utils/collections';

export interface HorseSelection {
  readonly selectedIds: string[];
  readonly isSelected: (horseId: string) => boolean;
  readonly setSelected: (horseIds: readonly string[], isSelected: boolean) => void;
}

/** Each of `horseIds` is selected until the keeper deselects it, also one that is added later. */
export function useHorseSelection(horseIds: readonly string[]): HorseSelection {
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const isSelected = (horseId: string): boolean => !deselectedIds.has(horseId);

  return {
    selectedIds: horseIds.filter(isSelected),
    isSelected,
    setSelected: (changedIds, shouldSelect) =>
      setDeselectedIds((ids) => setMembership(ids, changedIds, !shouldSelect)),
  };
}
