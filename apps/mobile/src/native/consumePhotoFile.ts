import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** ImageManipulator applies the EXIF orientation on load and saves no metadata, such as location. */
async function writeDownscaledJpeg(uri: string, maxEdgePx: number): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  let downscaledImage: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const longerEdge = image.width >= image.height ? 'width' : 'height';
    context.resize({ [longerEdge]: Math.min(image[longerEdge], maxEdgePx) });
    downscaledImage = await context.renderAsync();
    const result = await downscaledImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return new File(result.uri);
  } finally {
    downscaledImage?.release();
    image?.release();
    context.release();
  }
}

/** Returns the temporary image file at `uri` as downscaled JPEG bytes, and deletes the file. */
export async function consumePhotoFile(uri: string, maxEdgePx: number): Promise<Uint8Array> {
  const temporaryFiles = [new File(uri)];
  try {
    const jpegFile = await writeDownscaledJpeg(uri, maxEdgePx);
    temporaryFiles.push(jpegFile);
    return await jpegFile.bytes();
  } finally {
    for (const file of temporaryFiles) {
      if (file.exists) file.delete();
    }
  }
}
