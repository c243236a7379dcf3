export function PhoneMapPin() {
  return null;
}
