export async function deleteUserMessages(..._args: unknown[]): Promise<void> {}
