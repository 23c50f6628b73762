export const NO_MATCH = 'No match — we may not buy this item yet.';
