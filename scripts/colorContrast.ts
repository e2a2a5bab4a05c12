/** sRGB channels from 0 to 255. */
export type RgbColor = readonly [red: number, green: number, blue: number];

/** Parses `hexColor` in the format `#RRGGBB`. */
export function parseHexColor(hexColor: string): RgbColor {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG 2 relative luminance, from 0 (black) to 1 (white). */
export function getRelativeLuminance([red, green, blue]: RgbColor): number {
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstLuminance: number, secondLuminance: number): number {
  const lighterLuminance = Math.max(firstLuminance, secondLuminance);
  const darkerLuminance = Math.min(firstLuminance, secondLuminance);
  return (lighterLuminance + 0.05) / (darkerLuminance + 0.05);
}
