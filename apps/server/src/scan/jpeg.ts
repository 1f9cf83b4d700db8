import sharp, { type Sharp } from 'sharp';
import { HttpError } from '../httpError';

export const MAX_JPEG_BYTES = 8_000_000;
const MAX_PIXEL_COUNT = 25_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// The libvips operation cache would keep decoded photos in memory after the response.
sharp.cache(false);

/** Checks the header only. No other format reaches a decoder. */
export async function validateJpeg(body: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new HttpError('invalidImage', 'body: is empty, expected JPEG bytes');
  }
  if (!body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('unsupportedMediaType', 'body: is not a JPEG image');
  }
  const { width, height } = await sharp(body, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      'payloadTooLarge',
      `body: ${width} x ${height} pixels exceeds the limit of ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return body;
}

/** Returns the sRGB image, upright according to EXIF and scaled to a long edge of `edgePixels`. */
export async function decodeJpeg(jpeg: Buffer, edgePixels: number): Promise<Sharp> {
  // The default failOn level, 'warning', rejects the harmless extra bytes that some cameras write.
  const { data, info } = await sharp(jpeg, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT })
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  return sharp(data, { raw: info });
}

function throwInvalidImage(): never {
  throw new HttpError('invalidImage', 'body: JPEG data is truncated or corrupt');
}
