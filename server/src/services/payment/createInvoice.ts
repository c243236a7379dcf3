export async function createInvoice(..._args: unknown[]): Promise<never> {
  throw new Error('createInvoice is not implemented');
}
