export function createCenterApi(..._args: unknown[]) {
  return {};
}
