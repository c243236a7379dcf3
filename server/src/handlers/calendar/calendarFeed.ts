export async function handleCalendarFeed(..._args: unknown[]): Promise<never> {
  throw new Error('handleCalendarFeed is not implemented');
}
