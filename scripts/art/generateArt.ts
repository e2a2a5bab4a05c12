// Usage: npm run generate:art [id...]
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Artwork, OutputFile } from './engine/artwork';
import { decodeImage } from './engine/image';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const ARTWORK_DIRECTORIES = ['backdrops', 'stickers', 'illustrations', 'icons'];
const PREVIEW_DIRECTORY = 'art-previews';

interface ArtworkSource {
  id: string;
  modulePath: string;
}

function listArtworkSources(): ArtworkSource[] {
  const directories = ARTWORK_DIRECTORIES.map((name) => path.join(__dirname, name));
  return directories.filter(existsSync).flatMap((directory) =>
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.ts'))
      .sort()
      .map((fileName) => ({
        id: path.basename(fileName, '.ts'),
        modulePath: path.join(directory, fileName),
      })),
  );
}

function writeOutputFile(file: OutputFile): void {
  const absolutePath = path.join(REPOSITORY_ROOT, file.path);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, file.bytes);
}

/** Converts the encoded `file` to PNG, so that the preview shows its compression artefacts. */
async function createPreview(file: OutputFile): Promise<OutputFile> {
  const canvas = await decodeImage(file.bytes);
  return {
    path: path.join(PREVIEW_DIRECTORY, `${path.parse(file.path).name}.png`),
    bytes: canvas.encodeSync('png'),
  };
}

/** Writes the files of one artwork. A broken limit sets the exit code but keeps the files. */
async function generateArtwork({ id, modulePath }: ArtworkSource): Promise<void> {
  const startTime = performance.now();
  const { artwork }: { artwork?: Artwork } = await import(pathToFileURL(modulePath).href);
  if (!artwork) throw new Error(`${modulePath} does not export "artwork"`);

  const { files, checks } = await artwork.render(id);
  for (const file of files) {
    writeOutputFile(file);
    writeOutputFile(await createPreview(file));
  }

  const elapsedSeconds = (performance.now() - startTime) / 1000;
  const measurements = checks.map((check) => check.measurement);
  console.log(`${id}: ${[`${elapsedSeconds.toFixed(1)} s`, ...measurements].join(', ')}`);
  for (const check of checks.filter(({ isSatisfied }) => !isSatisfied)) {
    console.error(`${id}: ${check.measurement}, expected ${check.limit}`);
    process.exitCode = 1;
  }
}

async function generateArt(requestedIds: readonly string[]): Promise<void> {
  const sources = listArtworkSources();
  const validIds = sources.map(({ id }) => id);
  const unknownIds = requestedIds.filter((id) => !validIds.includes(id));
  if (unknownIds.length > 0) {
    console.error(`Unknown id: ${unknownIds.join(', ')}. Valid ids: ${validIds.join(', ')}.`);
    process.exitCode = 1;
    return;
  }
  const selectedIds = requestedIds.length > 0 ? requestedIds : validIds;
  for (const source of sources.filter(({ id }) => selectedIds.includes(id))) {
    await generateArtwork(source);
  }
}

generateArt(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
