import { expect, test, vi } from 'vitest';
import { announce, latestAnnouncement } from '../catalog/changes/announcement';
import { commitChange } from '../catalog/changes/commit';
import { diffsOf } from '../catalog/changes/diffs';
import { findChange } from '../catalog/changes/records';
import { BUY_LIST, openDesk, rule } from '../catalog/testing/desk';
import { HOUR, MINUTE } from '../time';
import { changedRows, comingRows } from './changed-rows';

const LANDERS = 8500;
const LARGE_LIST = [
  'sku,name,category,offer_sealed',
  ...Array.from({ length: LANDERS }, (_, n) => `N${n},Lander ${n},doll,5`),
  'RANGER,Star Sheriff,vinylFigure,30',
].join('\n');

/** A server with a large import that has been previewed, and not applied. */
async function openPreviewed() {
  const desk = await openDesk();
  const { db, catalog, now } = desk.server.ctx;
  const { id } = await desk.preview.buyList(LARGE_LIST);

  async function found(...texts) {
    await catalog.follow();
    return texts.map((text) => catalog.search(text)[0]?.sku);
  }
  /** Row 7 is then renamed with no new revision, so only a server that reads the committed rows can see it. */
  async function commit() {
    expect(await commitChange(db, id, now(), () => {})).toBe(true);
    await db.updateTable('catalog').set({ name: 'Zeppelin' }).where('sku', '=', 'N7').execute();
  }
  await catalog.follow();
  return { desk, found, commit };
}

test('a large change shows only once it is committed, and without being read again', async () => {
  const { desk, found, commit } = await openPreviewed();
  await desk.server.ctx.catalog.rehearsal.finish();
  expect(await found('lander 4321', 'sheriff', 'space ranger')).toEqual([undefined, undefined, 'RANGER']);
  await desk.server.advance(MINUTE);
  await commit();
  expect(await found('lander 4321', 'sherif', 'moon quest ps2')).toEqual(['N4321', 'RANGER', 'QUEST']);
  expect(await found('space ranger', 'zeppelin', '012345678905')).toEqual([undefined, undefined, 'RANGER']);

  await desk.server.ctx.catalog.save();
  await desk.server.restart();
  const { updatedAt } = await desk.item('RANGER');
  expect([await desk.search('sheriff'), await desk.search('zeppelin')]).toMatchObject([[{ updatedAt }], []]);
  await desk.edit('N9', { name: 'Kazoo' });
  expect(await desk.search('kazoo')).toMatchObject([{ sku: 'N9' }]);
});

test('a diff that is written behind those already read is not missed', async () => {
  const { desk, found, commit } = await openPreviewed();
  const { db, catalog } = desk.server.ctx;
  const whole = await latestAnnouncement(db);
  const first = await diffsOf(db, whole.draftId).selectAll().orderBy('itemId').executeTakeFirstOrThrow();
  await db
    .deleteFrom('catalogDiffs')
    .where((eb) => eb.and(first))
    .execute();
  await announce(db, { ...whole, isWhole: false });
  await catalog.stopRehearsing();
  await catalog.follow();
  await vi.waitUntil(() => catalog.rehearsal.taken === LANDERS, 20_000);

  await db.insertInto('catalogDiffs').values(first).execute();
  await commit();
  expect(await found('sheriff', 'space ranger', 'zeppelin')).toEqual(['RANGER', undefined, undefined]);
});

test('an edit that comes first is shown at once, and outlasts the large change', async () => {
  const { desk, found, commit } = await openPreviewed();
  await desk.edit('QUEST', { name: 'Kazoo' });
  expect(await found('kazoo', 'lander 4321')).toEqual(['QUEST', undefined]);
  await commit();
  expect(await found('kazoo', 'lander 4321')).toEqual(['QUEST', 'N4321']);
});

test('a preview that is left is let go', async () => {
  const { desk, found } = await openPreviewed();
  expect(desk.server.ctx.catalog.rehearsal).toBeDefined();
  await desk.server.advance(HOUR);
  expect(await found('lander 4321', 'space ranger')).toEqual([undefined, 'RANGER']);
  expect(desk.server.ctx.catalog.rehearsal).toBeUndefined();
});

test('the rows foreseen for each kind of change are the rows that it writes', async () => {
  const desk = await openDesk(null);
  const { db } = desk.server.ctx;
  async function check(previewing) {
    const change = await previewing;
    const { draftId } = await findChange(db, change.id);
    const { revision = 0 } = (await changedRows(db, undefined, 100)).at(-1)?.row ?? {};
    const coming = await comingRows(db, { draftId, revision: revision + 1 }, '', 100);
    await commitChange(db, change.id, '', () => {});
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
