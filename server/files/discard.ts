import type { Change } from '../database/transact';
import { enqueue } from '../jobs/enqueue';
import type { JobKind } from '../jobs/kind';

export const DELETE_FILE: JobKind = { name: 'files.delete', title: 'Deleting a file' };

/** Deletes the file once the change has committed, whatever happens in between. */
export const discardFile = (change: Change, key: string): Promise<void> => enqueue(change, DELETE_FILE, key);
