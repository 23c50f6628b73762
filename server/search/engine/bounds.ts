import { COST, ENTRY_COST, heaviestUntypedName, untypedNameCost } from './costs';
import type { Lead } from './leads';
import type { Reading } from './readings';
import { hasField, markCost } from './sieve';
import { NAME, NUMBER } from './tokens';

const ANY_WEIGHT = 1 << 20;

const weightOf = (leads: Lead[]): number => leads.reduce((sum, lead) => sum + lead.nameWords, 0) * COST.untypedName;

/** The least that an item with one reading can cost, told from its posting alone. A weight is a length of name. */
export class Bounds {
  /** By the field of the posting, the heaviest name that can still make the list. */
  readonly heaviest = new Array<number>(ENTRY_COST.length).fill(ANY_WEIGHT);
  /** How much of a name can be accounted for by the reading, by the sieve's word, and by the rest. */
  private readonly ownWeight: number;
  private readonly sievedWeight: number;
  private readonly restWeight: number;

  constructor(
    reading: Reading,
    /** What the readings of all the words cost, at the least. */
    readonly readingCost: number,
    leads: Lead[],
    sieved: Lead | undefined,
    private readonly hasDigits: boolean,
  ) {
    const others = leads.filter((_, word) => word < reading.from || word >= reading.to);
    this.ownWeight = (1 + reading.tail.length) * COST.untypedName;
    this.restWeight = weightOf(others.filter((lead) => lead !== sieved));
    this.sievedWeight = weightOf(others) - this.restWeight;
  }

  lowerTo(ceiling: number): void {
    for (let field = 0; field < this.heaviest.length; field++) {
      if (this.hasDigits && field !== NAME) continue;
      const spare = ceiling - this.readingCost - (ENTRY_COST[field] ?? 0);
      this.heaviest[field] = this.typedWeight(field) + this.sievedWeight + heaviestUntypedName(spare);
    }
  }

  leastCost(field: number, mark: number, nameWeight: number): number {
    const cost = this.readingCost + (ENTRY_COST[field] ?? 0) + markCost(mark, field);
    const mayHaveNumber = field === NUMBER || hasField(mark, NUMBER) || this.restWeight > 0;
    if (this.hasDigits && field !== NAME && mayHaveNumber) return cost;
    const typed = this.typedWeight(field) + (hasField(mark, NAME) ? this.sievedWeight : 0);
    return cost + untypedNameCost(Math.max(0, nameWeight - typed));
  }

  private typedWeight(field: number): number {
    return this.restWeight + (field === NAME ? this.ownWeight : 0);
  }
}
