import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { productCode } from '@toyback/core/cart/scans';
import { gtinsOf } from '@toyback/core/catalog/barcodes';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';
import { FrameGate } from './frame-gate';

const PHOTOS = join(process.env.REFERENCE_DIR, 'data/barcode-photos');

/** Node has neither. They only carry the pixels in and the outline out. */
class ImageData {
  constructor(
    readonly data,
    readonly width,
    readonly height,
  ) {}
}
class DOMRectReadOnly {}

beforeAll(async () => {
  vi.stubGlobal('ImageData', ImageData);
  vi.stubGlobal('DOMRectReadOnly', DOMRectReadOnly);
  const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
});

/** The decoder that expo-camera uses in a browser, with the scanner's types and its tidying of what is read. */
async function decode(picture) {
  const { data, info } = await picture.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const detector = new BarcodeDetector({ formats: ['upc_a', 'upc_e', 'ean_13', 'ean_8'] });
  const found = await detector.detect(new ImageData(new Uint8ClampedArray(data), info.width, info.height));
  return [...new Set(found.flatMap(({ rawValue }) => productCode(rawValue) ?? []))];
}

/** A photo is one frame. A hand's tremor is stood in for by turning it a degree each way. */
async function scan(file) {
  const frames = [];
  for (const degrees of [0, 1, -1]) frames.push(await decode(sharp(file).rotate(degrees, { background: 'white' })));
  const gate = new FrameGate();
  return { oneFrame: frames[0], agreed: frames.flat().filter((code) => gate.see(code)) };
}

// zxing-cpp's sample photos (Apache-2.0), many of them hard on purpose.
test.each([
  ['upca-1', 12, 0],
  ['upca-2', 22, 0],
  ['upca-extension-1', 4, 0],
  ['upce-2', 22, 1],
  ['ean13-3', 21, 0],
])('in %s, at least %i photos are read, and at most %i misread in two frames', async (set, least, mostMisreads) => {
  const photos = readdirSync(join(PHOTOS, set)).filter((name) => name.endsWith('.png'));
  const tally = { oneFrame: { reads: 0, misreads: 0 }, agreed: { reads: 0, misreads: 0 } };
  for (const photo of photos) {
    const [right] = gtinsOf(readFileSync(join(PHOTOS, set, photo.replace('.png', '.txt')), 'utf8'));
    for (const [way, codes] of Object.entries(await scan(join(PHOTOS, set, photo)))) {
      for (const code of codes) tally[way][gtinsOf(code).includes(right) ? 'reads' : 'misreads']++;
    }
  }
  console.log(`${set}, ${photos.length} photos: ${JSON.stringify(tally)}`);
  expect(tally.oneFrame.reads).toBeGreaterThanOrEqual(least);
  expect(tally.agreed.misreads).toBeLessThanOrEqual(mostMisreads);
});
