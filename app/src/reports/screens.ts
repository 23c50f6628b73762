import type { Subject } from '../navigation/subject';

export const reports: Subject = { screens: {} };
