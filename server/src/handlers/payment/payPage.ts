export async function handlePayPage(..._args: unknown[]): Promise<never> {
  throw new Error('handlePayPage is not implemented');
}
