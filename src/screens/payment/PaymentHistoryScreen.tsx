export function PaymentHistoryScreen() {
  return null;
}
