import { type FileHandle, open, rename, rm } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { crc32 } from 'node:zlib';

// The file is a checksum, the outline's length, the outline, and then each large array as it lies in memory.
// Nothing is copied on the way in or out, so saving a large index takes no more memory.

const PREAMBLE_BYTES = 8;
const CHUNK_BYTES = 4 << 20;

interface Placeholder {
  holds: 'integers' | 'bytes';
  byteLength: number;
}

const bytesOf = (view: ArrayBufferView): Uint8Array => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

const isPlaceholder = (value: unknown): value is Placeholder =>
  typeof value === 'object' && value !== null && 'holds' in value;

/** Replaces the values in a list, and in the lists within it. */
const mapDeep = (value: unknown, replace: (leaf: unknown) => unknown): unknown =>
  Array.isArray(value) ? value.map((each) => mapDeep(each, replace)) : replace(value);

function* chunksOf(arrays: ArrayBufferView[]): Generator<Uint8Array> {
  for (const bytes of arrays.map(bytesOf)) {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
  }
}

async function withFile<Result>(
  path: string,
  flags: string,
  use: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(path, flags, 0o600);
  return use(file).finally(() => file.close());
}

/** The state must not change until this resolves. */
export async function writeState(path: string, state: unknown[]): Promise<void> {
  const arrays: ArrayBufferView[] = [];
  const outline = serialize(
    mapDeep(state, (leaf) => {
      if (!ArrayBuffer.isView(leaf)) return leaf;
      arrays.push(leaf);
      return {
        holds: leaf instanceof Int32Array ? 'integers' : 'bytes',
        byteLength: leaf.byteLength,
      } satisfies Placeholder;
    }),
  );
  // Servers that share a folder save at the same time. The last to begin takes the name, and either renames its file.
  const part = `${path}.part`;
  await rm(part, { force: true });
  await withFile(part, 'w', async (file) => {
    const preamble = Buffer.alloc(PREAMBLE_BYTES);
    await file.writeFile(preamble);
    let checksum = 0;
    for (const chunk of chunksOf([outline, ...arrays])) {
      checksum = crc32(chunk, checksum);
      await file.writeFile(chunk);
    }
    preamble.writeUInt32LE(checksum);
    preamble.writeUInt32LE(outline.length, 4);
    await file.write(preamble, 0, PREAMBLE_BYTES, 0);
  });
  await rename(part, path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
}

/** Throws where the file is missing or damaged. */
export function readState(path: string): Promise<unknown[]> {
  return withFile(path, 'r', async (file) => {
    const { buffer: preamble } = await file.read(Buffer.alloc(PREAMBLE_BYTES));
    const { buffer: outline } = await file.read(Buffer.alloc(preamble.readUInt32LE(4)));
    // One block, since the system takes a large one back when it is let go, and keeps small ones.
    const block = new ArrayBuffer((await file.stat()).size - PREAMBLE_BYTES - outline.length);
    let checksum = crc32(outline);
    for (const chunk of chunksOf([new Uint8Array(block)]))
      checksum = crc32(chunk.subarray(0, (await file.read(chunk)).bytesRead), checksum);
    if (checksum !== preamble.readUInt32LE()) throw new Error('The saved index is damaged.');

    let used = 0;
    return mapDeep(deserialize(outline), (leaf) => {
      if (!isPlaceholder(leaf)) return leaf;
      const { holds, byteLength } = leaf;
      const offset = used;
      used += byteLength;
      return holds === 'integers'
        ? new Int32Array(block, offset, byteLength / 4)
        : Buffer.from(block, offset, byteLength);
    }) as unknown[];
  });
}
