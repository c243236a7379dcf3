export async function createCalendarLink(..._args: unknown[]): Promise<never> {
  throw new Error('createCalendarLink is not implemented');
}
export async function revokeCalendarLink(..._args: unknown[]): Promise<never> {
  throw new Error('revokeCalendarLink is not implemented');
}
