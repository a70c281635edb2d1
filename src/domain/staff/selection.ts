export type SelectionState = boolean | 'mixed';

export function getSelectionState(ids: string[], selectedIds: Set<string>): SelectionState {
  const selectedCount = ids.filter((id) => selectedIds.has(id)).length;
  return selectedCount === ids.length || (selectedCount > 0 && 'mixed');
}

/** Clears `ids` if all are selected, and selects them all otherwise. */
export function toggleSelection(ids: string[], selectedIds: Set<string>): Set<string> {
  const nextIds = new Set(selectedIds);
  const isComplete = getSelectionState(ids, selectedIds) === true;
  for (const id of ids) {
    if (isComplete) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}
