export async function getMaterialLink(..._args: unknown[]): Promise<never> {
  throw new Error('getMaterialLink is not implemented');
}
