export function createPaymentApi(..._args: unknown[]) {
  return {};
}
