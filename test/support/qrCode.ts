import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Reads the QR code on the phone's screen as a scanner would. */
export async function scanScreen(phone) {
  const { data, width, height } = PNG.sync.read(await phone.page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
