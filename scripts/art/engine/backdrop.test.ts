import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { checkTextZones } from './backdrop';

/** The image is 100×100, so `x` and `y` are also percentages. */
function createImageWithDarkPixel(x: number, y: number): Canvas {
  const canvas = createCanvas(100, 100);
  const context = canvas.getContext('2d');
  context.fillStyle = '#F7F2E6';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#808080';
  context.fillRect(x, y, 1, 1);
  return canvas;
}

function getFailedMeasurements(image: Canvas): string[] {
  return checkTextZones(image)
    .filter((check) => !check.isSatisfied)
    .map((check) => check.measurement);
}

describe('checkTextZones', () => {
  it.each([
    { zone: 'verse', x: 5, y: 50 },
    { zone: 'status bar', x: 50, y: 3 },
    { zone: 'cropped status bar', x: 1, y: 28 },
  ])('rejects one dark pixel behind the $zone', ({ zone, x, y }) => {
    const image = createImageWithDarkPixel(x, y);

    expect(getFailedMeasurements(image)).toEqual([expect.stringMatching(`^${zone} contrast`)]);
  });

  it('accepts a dark pixel below the verse', () => {
    expect(getFailedMeasurements(createImageWithDarkPixel(50, 66))).toEqual([]);
  });
});
