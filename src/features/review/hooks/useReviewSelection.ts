import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useHardwareBack } from '../../../hooks/useHardwareBack';

export interface ReviewSelection {
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  replaceSelection: (visitIds: string[]) => void;
  /** Deselects `visitIds` when any of them is selected, and otherwise selects them. */
  toggleVisits: (visitIds: string[]) => void;
  endSelection: () => void;
}

/** Holds visit ids, so a visit that arrives later is never selected. `listKey` changing ends it. */
export function useReviewSelection(listKey: string): ReviewSelection {
  const [selection, setSelection] = useState<{ listKey: string; ids: Set<string> } | null>(null);
  if (selection && selection.listKey !== listKey) setSelection(null);
  const selectedIds = selection?.ids ?? null;
  const replaceSelection = (visitIds: string[]): void =>
    setSelection({ listKey, ids: new Set(visitIds) });
  const endSelection = (): void => setSelection(null);
  useHardwareBack(useIsFocused() && selectedIds !== null, endSelection);

  function toggleVisits(visitIds: string[]): void {
    const toggledIds = new Set(visitIds);
    const otherIds = [...(selectedIds ?? [])].filter((id) => !toggledIds.has(id));
    const wasSelected = otherIds.length < (selectedIds?.size ?? 0);
    replaceSelection(wasSelected ? otherIds : [...otherIds, ...visitIds]);
  }

  return { selectedIds, replaceSelection, toggleVisits, endSelection };
}
