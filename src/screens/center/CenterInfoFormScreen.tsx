export function CenterInfoFormScreen() {
  return null;
}
