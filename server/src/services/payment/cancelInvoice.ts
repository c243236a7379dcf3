export async function cancelInvoice(..._args: unknown[]): Promise<never> {
  throw new Error('cancelInvoice is not implemented');
}
export async function cancelChildPurchases(
  ..._args: unknown[]
): Promise<void> {}
