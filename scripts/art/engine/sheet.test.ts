import { paintDot, paintStroke } from './brush';
import { INDIGO } from './pigments';
import { createSheet, renderSheet } from './sheet';

function renderSample(seed: number): Buffer {
  const sheet = createSheet(48, 48, seed);
  paintDot(sheet, 24, 24, 14, { pigment: INDIGO, softness: 0.5 });
  paintStroke(sheet, '4,40 24,10 44,36', { dryness: 0.4 });
  return renderSheet(sheet).encodeSync('png');
}

describe('renderSheet', () => {
  it('renders identical bytes for the same seed', () => {
    expect(renderSample(1)).toEqual(renderSample(1));
  });

  it('renders different bytes for another seed', () => {
    expect(renderSample(1)).not.toEqual(renderSample(2));
  });
});
