export async function reportMessage(..._args: unknown[]): Promise<never> {
  throw new Error('reportMessage is not implemented');
}
export async function resolveMessageReport(
  ..._args: unknown[]
): Promise<never> {
  throw new Error('resolveMessageReport is not implemented');
}
