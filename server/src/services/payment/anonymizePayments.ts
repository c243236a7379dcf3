export async function anonymizePayments(..._args: unknown[]): Promise<void> {}
