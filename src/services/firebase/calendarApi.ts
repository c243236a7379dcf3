export function createCalendarApi(..._args: unknown[]) {
  return {};
}
