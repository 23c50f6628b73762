import type { Subject } from '../subject';

export const messages: Subject = {};
