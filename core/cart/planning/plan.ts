import type { Terms } from '../../business/terms';
import { liftToFreeShipping } from './lift';
import type { Load, Pile } from './load';
import { pack } from './pack';
import { searchForBetter } from './search';

/**
 * The fewest boxes, and then as many as possible over the free-shipping line. Bin packing has no fast exact answer,
 * so only small piles are sure to get the best plan. Every plan holds every limit.
 */
export function plan(pile: Pile, terms: Terms): Load[] {
  const loads = pack(pile, terms);
  if (loads.length <= 1) return loads;
  liftToFreeShipping(loads);
  const filled = loads.filter((load) => load.units.length > 0);
  return searchForBetter(pile, filled, terms);
}
