import { checkTotalSize, type OutputFile } from './artwork';

function createFile(byteCount: number): OutputFile {
  return { path: 'image.webp', bytes: Buffer.alloc(byteCount) };
}

describe('checkTotalSize', () => {
  it('accepts a file of exactly the maximum size', () => {
    expect(checkTotalSize([createFile(60_000)], 60).isSatisfied).toBe(true);
  });

  it('rejects files that exceed the maximum size only together', () => {
    expect(checkTotalSize([createFile(55_000), createFile(6_000)], 60).isSatisfied).toBe(false);
  });
});
