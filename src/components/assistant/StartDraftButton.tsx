export function StartDraftButton() {
  return null;
}
