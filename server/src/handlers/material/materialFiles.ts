export async function handleMaterialFiles(..._args: unknown[]): Promise<never> {
  throw new Error('handleMaterialFiles is not implemented');
}
