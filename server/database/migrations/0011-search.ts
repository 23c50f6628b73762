import { define } from '../schema';
import type { Database } from '../tables';

export const createSearch = (db: Database): Promise<void> => define(db);
