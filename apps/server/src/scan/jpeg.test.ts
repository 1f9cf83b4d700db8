import sharp from 'sharp';
import { decodeJpeg } from './jpeg';

it('applies the EXIF orientation', async () => {
  const jpeg = await sharp({ create: { width: 200, height: 100, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const image = await decodeJpeg(jpeg, 200);
  expect(await image.metadata()).toMatchObject({ width: 100, height: 200 });
});
