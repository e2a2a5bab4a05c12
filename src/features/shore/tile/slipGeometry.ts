import { createSeededRandom, type RandomSource } from '../../../domain/random';
import { traceBrushStroke, traceFibres, tracePolygon, tracePolyline } from '../drawing/brushMarks';
import { jitterPoint, roughenPolyline, type Point } from '../drawing/points';

/** The coordinate space of a slip, which is stretched to the size of its tile. */
export const SLIP_SIZE = { width: 172, height: 144 };

/** SVG path data for each part of a slip. */
type SlipGeometry = { sheet: string; border: string; bristles: string; fibres: string };

const VARIANT_COUNT = 3;
/** The displacement at each subdivision of an edge. */
const DECKLE_AMPLITUDES = [0.6, 0.5, 0.45, 0.55, 0.7];
const BORDER_AMPLITUDES = [0.4, 0.4, 0.3];

/** Returns the four edges, clockwise from the top, of a rectangle `inset` from the slip's bounds. */
function createEdges(inset: number, amplitudes: number[], random: RandomSource): Point[][] {
  const right = SLIP_SIZE.width - inset;
  const bottom = SLIP_SIZE.height - inset;
  const corners = [
    { x: inset, y: inset },
    { x: right, y: inset },
    { x: right, y: bottom },
    { x: inset, y: bottom },
  ].map((corner) => jitterPoint(corner, 0.7, random));

  return corners.map((corner, index) => {
    let edge = [corner, corners[(index + 1) % corners.length]];
    for (const amplitude of amplitudes) edge = roughenPolyline(edge, amplitude, random);
    return edge;
  });
}

function createSlipGeometry(seed: number): SlipGeometry {
  const random = createSeededRandom(seed);
  // Omitting the end points of each edge blunts the corners.
  const outline = createEdges(2, DECKLE_AMPLITUDES, random).flatMap((edge) => edge.slice(1, -1));

  return {
    sheet: tracePolygon(outline),
    border: createEdges(3.6, BORDER_AMPLITUDES, random)
      .map((edge) => traceBrushStroke(edge, 2.8, random))
      .join(''),
    bristles: createEdges(5.8, BORDER_AMPLITUDES, random)
      .map((edge) => tracePolyline(edge.slice(0, 4 + Math.floor(random() * 5))))
      .join(''),
    fibres: traceFibres(22, SLIP_SIZE.width, SLIP_SIZE.height, random),
  };
}

const VARIANTS = Array.from({ length: VARIANT_COUNT }, (_, seed) => createSlipGeometry(seed));

/** Returns one of a few shared variants. Consecutive values of `index` give different variants. */
export function getSlipGeometry(index: number): SlipGeometry {
  return VARIANTS[index % VARIANT_COUNT];
}
