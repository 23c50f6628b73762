import type { Subject } from '../subject';

export const catalog: Subject = {};
