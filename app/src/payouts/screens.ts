import type { Subject } from '../navigation/subject';

export const payouts: Subject = { screens: {} };
