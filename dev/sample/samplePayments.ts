export async function addSamplePayments(..._args: unknown[]): Promise<void> {}
