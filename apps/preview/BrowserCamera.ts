import { FakeCamera } from '@gout/mobile/dev/FakeCamera';
import { chooseFile } from './chooseFile';

async function encodeDownscaledJpeg(file: File, maxEdgePx: number): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** The shutter and the photo library open the file chooser. Pasted text is a barcode. */
export class BrowserCamera extends FakeCamera {
  constructor() {
    super();
    document.addEventListener('paste', ({ clipboardData }) => {
      if (clipboardData) this.session?.onBarcode(clipboardData.getData('text'));
    });
  }

  override async capturePhoto(maxEdgePx: number): Promise<Uint8Array> {
    const jpegBytes = await this.pickPhoto(maxEdgePx);
    if (jpegBytes === null) throw new Error('The file chooser was cancelled');
    return jpegBytes;
  }

  override async pickPhoto(maxEdgePx: number): Promise<Uint8Array | null> {
    const file = await chooseFile('image/*');
    return file && encodeDownscaledJpeg(file, maxEdgePx);
  }
}
