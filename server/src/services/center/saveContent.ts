export async function saveProgram(..._args: unknown[]): Promise<never> {
  throw new Error('saveProgram is not implemented');
}
export async function saveContent(..._args: unknown[]): Promise<never> {
  throw new Error('saveContent is not implemented');
}
export async function saveCenterInfo(..._args: unknown[]): Promise<never> {
  throw new Error('saveCenterInfo is not implemented');
}
