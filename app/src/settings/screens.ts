import type { Subject } from '../navigation/subject';

export const settings: Subject = { screens: {} };
