import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const NOT_BUILT = /^(node_modules|ios|android|dist|testing|\..*)$|\.test\.tsx?$/;

function* filesIn(path) {
  if (!existsSync(join(ROOT, path))) return;
  if (statSync(join(ROOT, path)).isFile()) return yield path;
  for (const name of readdirSync(join(ROOT, path)).sort()) {
    if (!NOT_BUILT.test(name)) yield* filesIn(join(path, name));
  }
}

/** Changes whenever a file in or under `paths` does. */
export function digestOf(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap((path) => [...filesIn(path)]))
    hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}
