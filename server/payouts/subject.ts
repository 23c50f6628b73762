import type { Subject } from '../subject';

export const payouts: Subject = {};
