import type { Subject } from '../subject';

export const ledger: Subject = {};
