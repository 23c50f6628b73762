import type { Subject } from '../subject';

export const labels: Subject = {};
