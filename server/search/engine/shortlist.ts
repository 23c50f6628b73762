/** Above any cost that a search can reach, and still a small integer to the JavaScript engine. */
const ANY_COST = 1 << 20;

interface Entry {
  slot: number;
  cost: number;
  /** Orders entries of equal cost. */
  tie: number;
}

/** The cheapest few slots seen so far. */
export class Shortlist {
  /** Nothing that costs more can get in. */
  ceiling = ANY_COST;
  private lastTie = 0;
  private readonly entries: Entry[] = [];

  constructor(private readonly limit: number) {}

  get slots(): number[] {
    return this.entries.map((entry) => entry.slot);
  }

  get bestCost(): number {
    return this.entries[0]?.cost ?? ANY_COST;
  }

  ceilingFor(tie: number): number {
    return tie < this.lastTie ? this.ceiling : this.ceiling - 1;
  }

  offer(slot: number, cost: number, tie: number): void {
    const { entries } = this;
    let at = entries.length;
    for (; at > 0; at--) {
      const before = entries[at - 1] as Entry;
      if ((before.cost - cost || before.tie - tie) <= 0) break;
      entries[at] = before;
    }
    entries[at] = { slot, cost, tie };
    if (entries.length > this.limit) entries.pop();
    if (entries.length === this.limit) ({ cost: this.ceiling, tie: this.lastTie } = entries[this.limit - 1] as Entry);
  }
}
