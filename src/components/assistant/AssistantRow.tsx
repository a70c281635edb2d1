export function AssistantRow() {
  return null;
}
