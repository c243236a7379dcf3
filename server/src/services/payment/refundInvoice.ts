export async function refundInvoice(..._args: unknown[]): Promise<never> {
  throw new Error('refundInvoice is not implemented');
}
