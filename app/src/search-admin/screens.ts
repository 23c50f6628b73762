import type { Subject } from '../navigation/subject';

export const searchAdmin: Subject = { screens: {} };
