export function AnnouncementFormScreen() {
  return null;
}
