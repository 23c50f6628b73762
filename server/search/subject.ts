import type { Subject } from '../subject';

export const search: Subject = {};
