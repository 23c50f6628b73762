/** Addresses that were given back, by the size of their block, so that edits reuse memory. */
export class FreeBlocks {
  private readonly bySize = new Map<number, number[]>();

  give(size: number, address: number): void {
    if (size === 0) return;
    const addresses = this.bySize.get(size);
    if (addresses) addresses.push(address);
    else this.bySize.set(size, [address]);
  }

  take(size: number): number | undefined {
    return this.bySize.get(size)?.pop();
  }
}
