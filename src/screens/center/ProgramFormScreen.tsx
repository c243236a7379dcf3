export function ProgramFormScreen() {
  return null;
}
