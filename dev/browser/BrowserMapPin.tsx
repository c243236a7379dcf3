export function BrowserMapPin() {
  return null;
}
