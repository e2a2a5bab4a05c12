export interface OutputFile {
  /** Relative to the repository root. */
  path: string;
  bytes: Buffer;
}

export interface LimitCheck {
  /** The measured value, such as "size 120 KB". */
  measurement: string;
  /** The requirement, such as "at most 140 KB". */
  limit: string;
  isSatisfied: boolean;
}

interface RenderedArtwork {
  files: OutputFile[];
  checks: LimitCheck[];
}

/** Exported as `artwork` by each file of an artwork directory; `id` is the name of that file. */
export interface Artwork {
  render: (id: string) => Promise<RenderedArtwork>;
}

export function checkTotalSize(files: readonly OutputFile[], maxKilobytes: number): LimitCheck {
  const kilobytes = files.reduce((sum, file) => sum + file.bytes.length, 0) / 1000;
  return {
    measurement: `size ${kilobytes.toFixed(1)} KB`,
    limit: `at most ${maxKilobytes} KB`,
    isSatisfied: kilobytes <= maxKilobytes,
  };
}

export function checkContrast(regionName: string, ratio: number, minRatio: number): LimitCheck {
  return {
    measurement: `${regionName} contrast ${ratio.toFixed(2)}:1`,
    limit: `at least ${minRatio}:1`,
    isSatisfied: ratio >= minRatio,
  };
}
