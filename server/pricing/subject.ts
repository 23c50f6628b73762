import type { Subject } from '../subject';

export const pricing: Subject = {};
