export function ContentMenuScreen() {
  return null;
}
