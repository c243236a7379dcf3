export function createMaterialApi(..._args: unknown[]) {
  return {};
}
