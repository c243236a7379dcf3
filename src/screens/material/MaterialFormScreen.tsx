export function MaterialFormScreen() {
  return null;
}
