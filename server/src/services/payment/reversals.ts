export async function retryReversals(..._args: unknown[]): Promise<void> {}
