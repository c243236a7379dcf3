export async function addSampleContent(..._args: unknown[]): Promise<void> {}
