import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { nextRevision } from '../catalog/revision';
import { transact } from '../database/transact';
import { startTestServer } from '../testing/server';
import { MANY_ROWS } from './catalog-copy';
import { savedIndexFile } from './saved-index';
import { readState, writeState } from './storage/state-file';
import { skus } from './testing/items';

/** A server that has saved its index. Row 7 is then renamed with no new revision, so only a full read can see it. */
async function startSaved() {
  const server = await startTestServer();
  await server.addItem({ sku: 'spider', name: 'Spider-Bot', barcodes: '012345678905' });
  const { db, catalog } = server.ctx;
  const row = await db.selectFrom('catalog').selectAll().executeTakeFirstOrThrow();
  await transact(server.ctx, async ({ db }) => {
    const lander = { ...row, name: 'Lander', barcodes: '', revision: await nextRevision(db) };
    const rows = Array.from({ length: MANY_ROWS }, (_, n) => ({
      ...lander,
      id: `itm_${n}`,
      sku: `s${n}`,
      number: `${n}`,
    }));
    while (rows.length > 0) await db.insertInto('catalog').values(rows.splice(0, 500)).execute();
  });
  await catalog.refresh();
  await catalog.save();
  await db.updateTable('catalog').set({ name: 'Zeppelin' }).where('sku', '=', 's7').execute();
  return { server, found: (text) => skus(server.ctx.catalog.search(text)) };
}

test('a restart starts from the saved index, and catches up with later changes', async () => {
  const { server, found } = await startSaved();
  const searches = ['spidrbot', 'lander 4321', 'lan', '012345678905'];
  const before = searches.map(found);
  await server.addItem({ sku: 'rover', name: 'Moon Rover' });
  await server.restart();
  expect([found('zeppelin'), found('moon rovr')]).toEqual([[], ['rover']]);
  expect(searches.map(found)).toEqual(before);

  await server.ctx.db.updateTable('catalog').set({ name: 'Kazoo', revision: 99 }).where('sku', '=', 'spider').execute();
  await server.ctx.catalog.refresh();
  expect([found('spiderbot'), found('kazoo')]).toEqual([[], ['spider']]);
});

test.each([
  ['is cut short', (bytes) => bytes.subarray(0, bytes.length - 1000)],
  ['has one wrong byte', (bytes) => bytes.with(-5000, bytes.at(-5000) ^ 1)],
  ['is empty', () => ''],
])('a saved index that %s is ignored', async (_, damage) => {
  const { server, found } = await startSaved();
  const file = savedIndexFile(server.ctx.config.DATA_DIR);
  await writeFile(file, damage(await readFile(file)));
  await server.restart();
  expect(found('zeppelin')).toEqual(['s7']);
});

test('a saved index of a database with another history is ignored', async () => {
  const { server, found } = await startSaved();
  await server.ctx.db.updateTable('catalog').set({ updatedAt: '2027-01-01T00:00:00.000Z' }).execute();
  await server.restart();
  expect(found('zeppelin')).toEqual(['s7']);
});

test('servers that share a folder can save at the same time', async () => {
  const { server } = await startSaved();
  const file = savedIndexFile(server.ctx.config.DATA_DIR);
  const states = [1, 2].map((n) => [new Int32Array(n * 3_000_000).fill(n)]);
  const first = writeState(file, states[0]);
  while (!existsSync(`${file}.part`)) await nextTurn();
  await Promise.all([first, writeState(file, states[1])]);
  const [saved] = await readState(file);
  expect([saved.length, saved.at(-1)]).toEqual([saved[0] * 3_000_000, saved[0]]);
});
