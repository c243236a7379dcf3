export function ContentFormScreen() {
  return null;
}
