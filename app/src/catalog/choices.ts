import { CATEGORIES, CATEGORY_NAMES } from '@toyback/core/catalog/categories';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value].many }));

export const ANY_CATEGORY_OPTIONS = [{ value: null, label: 'Every category' }, ...CATEGORY_OPTIONS];
