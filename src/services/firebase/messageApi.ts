export function createMessageApi(..._args: unknown[]) {
  return {};
}
