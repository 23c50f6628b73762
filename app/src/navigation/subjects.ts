import { accounts } from '../accounts/screens';
import { cart } from '../cart/screens';
import { catalog } from '../catalog/screens';
import { collection } from '../collection/screens';
import { documents } from '../documents/screens';
import { notices } from '../notices/screens';
import { payouts } from '../payouts/screens';
import { pricing } from '../pricing/screens';
import { queues } from '../queues/screens';
import { reports } from '../reports/screens';
import { review } from '../review/screens';
import { scanner } from '../scanner/screens';
import { searchAdmin } from '../search-admin/screens';
import { sell } from '../sell/screens';
import { settings } from '../settings/screens';
import { shipments } from '../shipments/screens';
import type { RegisteredScreen } from './screen-table';
import type { Subject } from './subject';

/** Menus list their entries in this order. */
export const SUBJECTS: Record<string, Subject> = {
  accounts,
  sell,
  scanner,
  cart,
  shipments,
  documents,
  collection,
  review,
  queues,
  catalog,
  pricing,
  payouts,
  reports,
  searchAdmin,
  settings,
  notices,
};

export const SCREENS = Object.values(SUBJECTS).flatMap(({ screens }) =>
  Object.entries(screens).map(([name, entry]) => ({ name, ...entry }) as RegisteredScreen),
);
