import { decodeJpeg } from '../jpeg';
import { INPUT_EDGE_PIXELS } from './modelInput';

const DECODED_EDGE_PIXELS = 512;
const ZOOM_MARGIN_PIXELS = 32;
const ZOOMED_EDGE_PIXELS = INPUT_EDGE_PIXELS + 2 * ZOOM_MARGIN_PIXELS;

/**
 * Returns the model inputs whose scores are averaged: the whole photo, its center square rotated by
 * 90 degrees, and the mirrored inner 75% of that square. A dish tends to keep its label when
 * rotated, and a photo without food tends not to.
 */
export async function cropPlate(jpeg: Buffer): Promise<Uint8Array[]> {
  const image = await decodeJpeg(jpeg, DECODED_EDGE_PIXELS);
  const crops = [
    image.clone().resize(INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, { fit: 'fill' }),
    image.clone().resize(INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, { fit: 'cover' }).rotate(90),
    image
      .clone()
      .resize(ZOOMED_EDGE_PIXELS, ZOOMED_EDGE_PIXELS, { fit: 'cover' })
      .extract({
        left: ZOOM_MARGIN_PIXELS,
        top: ZOOM_MARGIN_PIXELS,
        width: INPUT_EDGE_PIXELS,
        height: INPUT_EDGE_PIXELS,
      })
      .flop(),
  ];
  return Promise.all(crops.map((crop) => crop.raw().toBuffer()));
}
