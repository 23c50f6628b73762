import type { Subject } from '../subject';

export const photos: Subject = {};
