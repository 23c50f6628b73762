import type { Subject } from '../subject';

export const queues: Subject = {};
