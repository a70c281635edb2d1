export function createFileViewer() {
  return {};
}
