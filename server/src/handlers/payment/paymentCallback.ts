export async function handlePaymentCallback(
  ..._args: unknown[]
): Promise<never> {
  throw new Error('handlePaymentCallback is not implemented');
}
