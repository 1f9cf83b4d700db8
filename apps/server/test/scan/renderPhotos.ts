import sharp from 'sharp';

interface LabelStyle {
  rotationDegrees?: number;
  textColor?: string;
  backgroundColor?: string;
}

/** Returns a JPEG of `lines` in a system font. `lines` must not contain XML markup. */
export function renderLabelPhoto(
  lines: string[],
  { rotationDegrees = 0, textColor = '#222', backgroundColor = '#eee8dc' }: LabelStyle = {},
): Promise<Buffer> {
  const textElements = lines.map(
    (line, index) => `<text x="80" y="${160 + 58 * index}">${line}</text>`,
  );
  const svg = `<svg width="1600" height="1200">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <g font-family="sans-serif" font-size="40" fill="${textColor}">${textElements.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .rotate(rotationDegrees, { background: backgroundColor })
    .jpeg()
    .toBuffer();
}

/** Returns a JPEG drawing of a pizza on a plate. */
export function renderPlatePhoto(): Promise<Buffer> {
  const toppings = Array.from({ length: 18 }, (_, index) => {
    const transform = `rotate(${index * 137.5}) translate(${42 * Math.sqrt(index + 0.5)})`;
    return `<circle r="24" fill="#a32a18" transform="${transform}"/>`;
  });
  const svg = `<svg width="768" height="576" viewBox="-384 -288 768 576">
    <circle r="500" fill="#6b4a2f"/>
    <circle r="275" fill="#f5f5f0"/>
    <circle r="225" fill="#f0c860" stroke="#c8853c" stroke-width="30"/>
    ${toppings.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
