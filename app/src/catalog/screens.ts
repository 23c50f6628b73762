import type { Subject } from '../navigation/subject';

export const catalog: Subject = { screens: {} };
