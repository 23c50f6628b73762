import type { PricingRule } from '@toyback/core/pricing/rules';
import { type Fact, readFact, writeFact } from '../database/facts';
import type { Database } from '../database/tables';

interface StoredRules {
  rules: PricingRule[];
  /** The catalog's revision at which they were applied. */
  revision: number;
}

const RULES: Fact<StoredRules> = 'pricingRules';

export const storedRules = async (db: Database): Promise<StoredRules> =>
  (await readFact(db, RULES)) ?? { rules: [], revision: 0 };

export const storeRules = (db: Database, stored: StoredRules): Promise<void> => writeFact(db, RULES, stored);
