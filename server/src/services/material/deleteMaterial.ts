export async function deleteMaterial(..._args: unknown[]): Promise<never> {
  throw new Error('deleteMaterial is not implemented');
}
