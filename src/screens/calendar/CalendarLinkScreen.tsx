export function CalendarLinkScreen() {
  return null;
}
