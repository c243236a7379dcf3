export function MaterialsSection(_props: { sessionId: string }) {
  return null;
}
