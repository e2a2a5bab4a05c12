import type { Canvas } from '@napi-rs/canvas';

import { getContrastRatio, getRelativeLuminance, parseHexColor } from '../../colorContrast';

/** A rectangle whose edges are fractions of the image size. */
export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the WCAG contrast ratio of the dark `textColor` against the darkest pixel of `region`. */
export function measureMinimumContrast(canvas: Canvas, region: Region, textColor: string): number {
  const left = Math.round(region.left * canvas.width);
  const top = Math.round(region.top * canvas.height);
  const width = Math.round(region.right * canvas.width) - left;
  const height = Math.round(region.bottom * canvas.height) - top;
  const { data } = canvas.getContext('2d').getImageData(left, top, width, height);

  let minimumLuminance = 1;
  for (let index = 0; index < data.length; index += 4) {
    const luminance = getRelativeLuminance([data[index], data[index + 1], data[index + 2]]);
    minimumLuminance = Math.min(minimumLuminance, luminance);
  }
  const textLuminance = getRelativeLuminance(parseHexColor(textColor));
  return getContrastRatio(Math.max(minimumLuminance, textLuminance), textLuminance);
}
