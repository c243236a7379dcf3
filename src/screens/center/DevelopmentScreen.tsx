export function DevelopmentScreen() {
  return null;
}
