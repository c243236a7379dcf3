export async function requestPurchase(..._args: unknown[]): Promise<never> {
  throw new Error('requestPurchase is not implemented');
}
export async function completePurchaseRequest(
  ..._args: unknown[]
): Promise<never> {
  throw new Error('completePurchaseRequest is not implemented');
}
