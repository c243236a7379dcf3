export async function addSampleMaterials(..._args: unknown[]): Promise<void> {}
