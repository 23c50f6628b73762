import type { Database } from '../database/tables';

/** Call inside the transaction that changes items, and stamp each of them with the result. */
export async function nextRevision(db: Database): Promise<number> {
  const { revision } = await db
    .updateTable('catalogRevision')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

export const currentRevision = async (db: Database): Promise<number> =>
  (await db.selectFrom('catalogRevision').select('revision').executeTakeFirstOrThrow()).revision;
