export async function addSampleMessages(..._args: unknown[]): Promise<void> {}
