export async function deliverSale(..._args: unknown[]): Promise<never> {
  throw new Error('deliverSale is not implemented');
}
export async function deliverSaleVoid(..._args: unknown[]): Promise<never> {
  throw new Error('deliverSaleVoid is not implemented');
}
