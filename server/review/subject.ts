import type { Subject } from '../subject';

export const review: Subject = {};
