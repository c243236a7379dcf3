export function PhoneVideoPlayer() {
  return null;
}
