import { PSM, type Line, type Page, type Rectangle, type Worker } from 'tesseract.js';

const SAMPLE_LINE_COUNT = 3;
const MIN_LINE_HEIGHT_PIXELS = 10;
const MIN_LINE_ASPECT_RATIO = 3;
/** Tesseract drops strokes that touch the edge of a rectangle. */
const LINE_MARGIN_PIXELS = 6;
const MIN_WORD_CONFIDENCE = 75;

/** A few lines of an image, which are much faster to read than all of it. */
export interface LineSample {
  image: Buffer;
  rectangles: Rectangle[];
}

/** Selects the longest lines by layout analysis, without recognition. */
export async function sampleLines(tesseract: Worker, image: Buffer): Promise<LineSample> {
  await tesseract.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  const { data } = await tesseract.recognize(image, {}, { text: false, layoutBlocks: true });
  // The type declarations of tesseract.js omit this output.
  const { layoutBlocks } = data as Page & { layoutBlocks: Page['blocks'] };
  const rectangles = listLines(layoutBlocks)
    .map(({ bbox: { x0, y0, x1, y1 } }) => ({ left: x0, top: y0, width: x1 - x0, height: y1 - y0 }))
    .filter(({ height }) => height >= MIN_LINE_HEIGHT_PIXELS)
    .filter(({ width, height }) => width >= MIN_LINE_ASPECT_RATIO * height)
    .sort((left, right) => right.width - left.width)
    .slice(0, SAMPLE_LINE_COUNT)
    .map(addMargin);
  return { image, rectangles };
}

/** Counts the characters that the active language reads with confidence. */
export async function countReadableCharacters(
  tesseract: Worker,
  { image, rectangles }: LineSample,
  wordPattern: RegExp,
): Promise<number> {
  await tesseract.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
  const lines: Line[] = [];
  for (const rectangle of rectangles) {
    const { data } = await tesseract.recognize(image, { rectangle }, { blocks: true });
    lines.push(...listLines(data.blocks));
  }
  return lines
    .flatMap(({ words }) => words)
    .filter(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE)
    .flatMap(({ text }) => text.match(wordPattern) ?? [])
    .join('').length;
}

/** The result is inside the image, because `renderOrientations` adds a wider blank border. */
function addMargin({ left, top, width, height }: Rectangle): Rectangle {
  return {
    left: left - LINE_MARGIN_PIXELS,
    top: top - LINE_MARGIN_PIXELS,
    width: width + 2 * LINE_MARGIN_PIXELS,
    height: height + 2 * LINE_MARGIN_PIXELS,
  };
}

function listLines(blocks: Page['blocks']): Line[] {
  return (blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
}
