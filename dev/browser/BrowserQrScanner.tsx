import jsQR from 'jsqr';
import type { QrScannerProps } from '../../src/services/device/deviceServices';

async function decodeImage(file: File): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext(
    '2d',
  ) as OffscreenCanvasRenderingContext2D;
  canvas.drawImage(bitmap, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Takes a screenshot of a pass in place of a camera frame. */
export function BrowserQrScanner({ onScan }: QrScannerProps) {
  async function scanFile(file: File | undefined) {
    const text = file && (await decodeImage(file));
    if (text) onScan(text);
  }
  return (
    <input
      type="file"
      accept="image/*"
      aria-label="Camera frame"
      onChange={event => void scanFile(event.target.files?.[0])}
      style={{ position: 'absolute', inset: 0, opacity: 0 }}
    />
  );
}
