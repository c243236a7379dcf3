export function MessageReportsScreen() {
  return null;
}
