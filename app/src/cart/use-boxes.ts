import type { Terms } from '@toyback/core/business/terms';
import { type Box, boxesFor, boxesToSend } from '@toyback/core/cart/boxes';
import type { Sale } from '@toyback/core/cart/quotes';
import { MAX_UNUSED_LABELS } from '@toyback/core/shipments/limits';
import { listShipments } from '@toyback/core/shipments/routes';
import { useMemo } from 'react';
import { useRouteQuery } from '../api/queries';
import { useUser } from '../session/session';
import { useCart } from './cart';
import { useSales, useTerms } from './use-sales';

export interface Plan {
  terms: Terms;
  sales: Sale[];
  boxes: Box[];
  /** The boxes that a submit sends now. */
  going: Box[];
}

export function useBoxes(): Plan {
  const terms = useTerms();
  const sales = useSales();
  const { pinned } = useCart();
  const boxes = useMemo(() => boxesFor(sales, pinned, terms), [sales, pinned, terms]);
  // One box needs no count beforehand: if there is no label for it, the server says so.
  const counts = useUser() !== null && boxes.length > 1;
  const { data } = useRouteQuery(listShipments, {}, { enabled: counts });
  const labelsLeft = MAX_UNUSED_LABELS - (counts ? (data?.unusedLabels ?? 0) : 0);
  return useMemo(
    () => ({ terms, sales, boxes, going: boxesToSend(boxes, labelsLeft) }),
    [terms, sales, boxes, labelsLeft],
  );
}
