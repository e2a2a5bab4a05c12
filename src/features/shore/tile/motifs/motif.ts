import type { PathLayer } from '../../drawing/pathLayer';

/** The coordinate space of every motif. */
export const MOTIF_SIZE = { width: 100, height: 80 };

export type Motif = {
  /** Tints the paper slip under the motif. */
  washColor: string;
  layers: PathLayer[];
};
