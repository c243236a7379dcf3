export async function sendMessage(..._args: unknown[]): Promise<never> {
  throw new Error('sendMessage is not implemented');
}
