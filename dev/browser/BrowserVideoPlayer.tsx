export function BrowserVideoPlayer() {
  return null;
}
