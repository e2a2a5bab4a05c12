import { INK, type Pigment } from './pigments';
import type { Profile } from './spline';

/** Returns a value in [0, 1] for integer sheet pixel coordinates. */
export type Mask = (x: number, y: number) => number;

/** How the paper absorbs any mark. */
export interface MarkStyle {
  pigment: Pigment;
  /** Replaces `pigment` where the load is high. */
  tipPigment: Pigment | null;
  density: number;
  /** Edge displacement in px: 0 for faces, 1.5 for lines, 6 to 14 for wet masses. */
  roughness: number;
  /** Diffusion radius in px. */
  bleed: number;
  /** Relative density of the fibrous fringe. */
  halo: number;
  /** 0 is a hard edge, 0.5 alternately hard and diffused, 1 wet-in-wet. */
  softness: number;
  /** Edge darkening. */
  rim: number;
  /** Density variation at a scale of 70 px. */
  mottle: number;
  /** Density variation that follows the paper grain. */
  granulation: number;
  /** Fraction of the underlying pigment that is removed first. */
  opacity: number;
  mask: Mask | null;
  /** A buffer from `createResist`. */
  resist: Float32Array | null;
}

export interface StrokeStyle extends MarkStyle {
  width: number;
  /** Width multiplier along the path. */
  pressure: Profile;
  /** Density multiplier along the path. */
  load: Profile;
  /** 0 is solid and 1 has no contact; 0.3 to 0.6 gives dry-brush streaks (飞白). */
  dryness: Profile;
  /** Load gradient across the stroke (侧锋), from -1 to 1. */
  side: number;
  /** Ragged square ends instead of round ends. */
  isFlat: boolean;
  /** Density variation between bristles. */
  streak: number;
}

export interface WashStyle extends MarkStyle {
  /** Density multiplier, optionally as a function of sheet pixel coordinates. */
  load: number | ((x: number, y: number) => number);
  /** Joins the points with straight edges instead of a spline. */
  isPolygon: boolean;
}

export type MarkOptions = Partial<MarkStyle>;
export type StrokeOptions = Partial<StrokeStyle>;
export type WashOptions = Partial<WashStyle>;

export interface DotOptions extends WashOptions {
  /** Height divided by width. */
  aspect?: number;
  /** Random variation of the radius, as a fraction. */
  jitter?: number;
}

const DEFAULT_MARK_STYLE: MarkStyle = {
  pigment: INK,
  tipPigment: null,
  density: 1,
  roughness: 1.5,
  bleed: 1,
  halo: 0.3,
  softness: 0,
  rim: 0.4,
  mottle: 0.3,
  granulation: 0.12,
  opacity: 0,
  mask: null,
  resist: null,
};

export const DEFAULT_STROKE_STYLE: StrokeStyle = {
  ...DEFAULT_MARK_STYLE,
  width: 6,
  pressure: [0.5, 1, 0.8, 0.9, 0.15],
  load: 1,
  dryness: 0,
  side: 0,
  isFlat: false,
  streak: 0.2,
};

export const DEFAULT_WASH_STYLE: WashStyle = { ...DEFAULT_MARK_STYLE, load: 1, isPolygon: false };
