import { DEFAULT_TERMS, type Terms } from '@toyback/core/business/terms';
import { type Sale, salesOf } from '@toyback/core/cart/quotes';
import { useMemo } from 'react';
import { useBusiness } from '../business/use-business';
import { useCart } from './cart';

/** The usual terms stand in until the server's are known. It refuses a box whose fee was shown wrongly. */
export const useTerms = (): Terms => useBusiness()?.terms ?? DEFAULT_TERMS;

export function useSales(): Sale[] {
  const { items, lines } = useCart();
  const terms = useTerms();
  return useMemo(() => salesOf({ items, lines }, terms), [items, lines, terms]);
}
