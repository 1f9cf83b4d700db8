import sharp from 'sharp';
import { renderLabelPhoto } from '../../../test/scan/renderPhotos';
import { estimateLineAngle } from './estimateLineAngle';

it.each([0, -20, 98])('finds text lines at %d degrees', async (rotationDegrees) => {
  const lines = [
    'wheat flour, sugar, palm oil, barley malt,',
    'whole milk powder, yeast extract, salt',
  ];
  const photo = await renderLabelPhoto(lines, { rotationDegrees });
  const pixels = await sharp(photo).resize(500).grayscale().raw().toBuffer();
  expect(Math.abs(estimateLineAngle(pixels, 500) - rotationDegrees)).toBeLessThan(1);
});
