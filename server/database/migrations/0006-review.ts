import { define } from '../schema';
import type { Database } from '../tables';

export const createReview = (db: Database): Promise<void> => define(db);
