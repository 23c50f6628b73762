import { define } from '../schema';
import type { Database } from '../tables';

export const createCollection = (db: Database): Promise<void> => define(db);
