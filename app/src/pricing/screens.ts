import type { Subject } from '../navigation/subject';

export const pricing: Subject = { screens: {} };
