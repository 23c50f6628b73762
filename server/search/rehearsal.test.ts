import { expect, test } from 'vitest';
import { announce, latestAnnouncement } from '../catalog/changes/announcement';
import { commitChange } from '../catalog/changes/commit';
import { findChange } from '../catalog/changes/records';
import { BUY_LIST, openDesk, rule } from '../catalog/testing/desk';
import { HOUR } from '../time';
import { MANY_ROWS } from './catalog-copy';
import { changedRows, comingRows } from './changed-rows';

const LARGE_LIST = [
  'sku,name,category,offer_sealed',
  'RANGER,Star Sheriff,vinylFigure,30',
  ...Array.from({ length: MANY_ROWS }, (_, n) => `N${n},Lander ${n},doll,5`),
].join('\n');

/** A server that has heard of a large import which is not committed yet. */
async function openAnnounced() {
  const desk = await openDesk();
  const { db, catalog, now } = desk.server.ctx;
  const { id } = await desk.preview.buyList(LARGE_LIST);
  const { draftId, fields } = await findChange(db, id);
  const at = now();
  await announce(db, { draftId, size: MANY_ROWS + 1, fields: JSON.parse(fields), at });
  await catalog.follow();

  async function found(...texts) {
    await catalog.follow();
    return texts.map((text) => catalog.search(text)[0]?.sku);
  }
  /** Row 7 is then renamed with no new revision, so only a server that reads the committed rows can see it. */
  async function commit() {
    expect(await commitChange(db, id, at, () => {})).toBe(true);
    await db.updateTable('catalog').set({ name: 'Zeppelin' }).where('sku', '=', 'N7').execute();
  }
  // Waits until the second index is built.
  await catalog.rehearsal.result;
  return { desk, found, commit };
}

test('a large change shows only once it is committed, and without being read again', async () => {
  const { desk, found, commit } = await openAnnounced();
  expect(await found('lander 4321', 'sheriff', 'space ranger')).toEqual([undefined, undefined, 'RANGER']);
  await commit();
  expect(await found('lander 4321', 'sherif', 'space ranger', 'zeppelin')).toEqual([
    'N4321',
    'RANGER',
    undefined,
    undefined,
  ]);
  expect(await found('012345678905', 'moon quest ps2')).toEqual(['RANGER', 'QUEST']);

  await desk.edit('N9', { name: 'Kazoo' });
  await desk.server.ctx.catalog.save();
  await desk.server.restart();
  expect((await desk.search('kazoo')).concat(await desk.search('zeppelin'))).toMatchObject([{ sku: 'N9' }]);
});

test('an edit that comes first is shown at once, and outlasts the large change', async () => {
  const { desk, found, commit } = await openAnnounced();
  await desk.edit('QUEST', { name: 'Kazoo' });
  expect(await found('kazoo', 'lander 4321')).toEqual(['QUEST', undefined]);
  await commit();
  expect(await found('kazoo', 'lander 4321')).toEqual(['QUEST', 'N4321']);
});

test('a change that its writer never commits is let go', async () => {
  const { desk, found } = await openAnnounced();
  await desk.server.advance(HOUR);
  expect(await found('lander 4321', 'space ranger')).toEqual([undefined, 'RANGER']);
  expect(desk.server.ctx.catalog.rehearsal).toBeUndefined();
});

test('the rows foreseen for each kind of change are the rows that it writes', async () => {
  const desk = await openDesk(null);
  const { db, now } = desk.server.ctx;
  async function check(previewing) {
    const change = await previewing;
    const { draftId } = await findChange(db, change.id);
    const { revision = 0 } = (await changedRows(db, undefined, 100)).at(-1)?.row ?? {};
    const coming = await comingRows(db, { draftId, revision: revision + 1, at: now() }, '', 100);
    await commitChange(db, change.id, coming[0].row.updatedAt, () => {});
    const written = await changedRows(db, { revision: (await latestAnnouncement(db)).revision, id: '' }, 100);
    const bothWays = (rows) => rows.map(({ row, packed }) => [row, JSON.parse(packed)]);
    expect(bothWays(coming)).toEqual(bothWays(written));
    return change;
  }

  await check(desk.preview.buyList(BUY_LIST));
  const list = 'sku,name,category,year,weight_oz,active\nRANGER,"Ré ""😀""",doll,,2.35,no\nNEW,Newcomer,doll,1999,,';
  await check(desk.preview.undo(await check(desk.preview.buyList(list))));
  await check(desk.preview.buyList(list));
  await desk.loadMarket('sku,market_sealed\nQUEST,100');
  await desk.edit('QUEST', { name: 'Moon Quest II' });
  await check(desk.preview.rules(rule(50)));
});
