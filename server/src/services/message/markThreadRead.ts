export async function markThreadRead(..._args: unknown[]): Promise<never> {
  throw new Error('markThreadRead is not implemented');
}
