import type { Subject } from '../subject';

export const collection: Subject = {};
