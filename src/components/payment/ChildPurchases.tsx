export function ChildPurchases(_props: { childId: string }) {
  return null;
}
