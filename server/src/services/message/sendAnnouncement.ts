export async function sendAnnouncement(..._args: unknown[]): Promise<never> {
  throw new Error('sendAnnouncement is not implemented');
}
