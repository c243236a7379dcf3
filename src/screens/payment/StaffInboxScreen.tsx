export function StaffInboxScreen() {
  return null;
}
