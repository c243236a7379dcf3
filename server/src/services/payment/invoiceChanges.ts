export async function handleInvoiceChange(..._args: unknown[]): Promise<void> {}
