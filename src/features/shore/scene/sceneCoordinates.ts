// Scene units: x is 0 at the centre of the window, y is 0 at the top inset and SCENE_HEIGHT at the
// first row of tiles. A wider window shows more of the scene at the same scale.

export const SCENE_HEIGHT = 268;
export const HORIZON_Y = 176;
export const MOON = { x: 48, y: 54, radius: 33 };
