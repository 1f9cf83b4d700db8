import sharp, { type Sharp } from 'sharp';
import { decodeJpeg } from '../jpeg';
import { estimateLineAngle } from './estimateLineAngle';

const EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 500;
/** As a fraction of the long edge: wider than a letter's stroke, narrower than a shadow. */
const BACKGROUND_BLUR_SIGMA = 1 / 40;
const BORDER = { top: 16, right: 16, bottom: 16, left: 16, background: 'white' };
/** Relative to the estimated text lines. A barcode or a table can turn that estimate by 90. */
const ROTATION_DEGREES = [0, 180, 90, 270];

/** Returns a deskewed grayscale PNG for each right-angle rotation, with dark text on white. */
export async function renderOrientations(jpeg: Buffer): Promise<Uint8Array[]> {
  const photo = (await decodeJpeg(jpeg, EDGE_PIXELS)).grayscale();
  const darkTextImage = await encodePng(photo.negate(await hasLightText(photo)));
  const evenImage = await removeShading(darkTextImage);
  const { data, info } = await createThumbnail(sharp(evenImage)).toBuffer({
    resolveWithObject: true,
  });
  const lineAngleDegrees = estimateLineAngle(data, info.width);
  return Promise.all(
    ROTATION_DEGREES.map((degrees) =>
      encodePng(
        sharp(evenImage)
          .rotate(degrees - lineAngleDegrees, { background: 'white' })
          .extend(BORDER),
      ),
    ),
  );
}

/** Text covers less area than its background, so it sets the sign of the contrast's skewness. */
async function hasLightText(photo: Sharp): Promise<boolean> {
  const thumbnail = createThumbnail(photo);
  const pixels = await thumbnail.toBuffer();
  const background = await thumbnail.blur(THUMBNAIL_EDGE_PIXELS * BACKGROUND_BLUR_SIGMA).toBuffer();
  const skewness = pixels.reduce((sum, pixel, index) => {
    const contrast = pixel - background.readUInt8(index);
    return sum + contrast * contrast * contrast;
  }, 0);
  return skewness > 0;
}

/** Divides `png` by its blurred copy: a colour dodge with the negative is that division. */
async function removeShading(png: Buffer): Promise<Buffer> {
  const negativeBackground = await encodePng(
    sharp(png)
      .blur(EDGE_PIXELS * BACKGROUND_BLUR_SIGMA)
      .negate(),
  );
  return encodePng(sharp(png).composite([{ input: negativeBackground, blend: 'colour-dodge' }]));
}

function createThumbnail(image: Sharp): Sharp {
  return image
    .clone()
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'inside' })
    .grayscale()
    .raw();
}

function encodePng(image: Sharp): Promise<Buffer> {
  return image.removeAlpha().toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
