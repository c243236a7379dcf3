export async function resolveInvoiceFlag(..._args: unknown[]): Promise<never> {
  throw new Error('resolveInvoiceFlag is not implemented');
}
