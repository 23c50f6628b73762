/** Above any cost that a search can reach, and still a small integer to the JavaScript engine. */
const ANY_COST = 1 << 20;

/** The best few slots seen so far, in order of cost and then of `tieOf`. */
export class Shortlist {
  readonly slots: number[] = [];
  /** An item that costs more than this cannot get in. */
  ceiling = ANY_COST;
  private readonly costs: number[] = [];

  constructor(
    private readonly limit: number,
    private readonly tieOf: (slot: number) => number,
  ) {}

  get bestCost(): number {
    return this.costs[0] ?? ANY_COST;
  }

  offer(slot: number, cost: number): void {
    const { slots, costs } = this;
    let at = slots.length;
    while (at > 0 && (cost - (costs[at - 1] ?? 0) || this.tieOf(slot) - this.tieOf(slots[at - 1] ?? 0)) < 0) at--;
    if (at === this.limit) return;
    for (let moved = Math.min(slots.length, this.limit - 1); moved > at; moved--) {
      slots[moved] = slots[moved - 1] ?? 0;
      costs[moved] = costs[moved - 1] ?? 0;
    }
    slots[at] = slot;
    costs[at] = cost;
    if (slots.length === this.limit) this.ceiling = costs[this.limit - 1] ?? ANY_COST;
  }
}
