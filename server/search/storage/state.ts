/** Called for each field that holds data, however deep. What it returns becomes the field's value. */
type Visit = (value: unknown) => unknown;

const isData = (value: unknown): boolean =>
  typeof value !== 'object' || Array.isArray(value) || value instanceof Map || ArrayBuffer.isView(value);

/** Goes through objects' fields in a fixed order, so that what one walk collects another can put back. */
function walk(parts: object[], visit: Visit, seen = new Set<object>()): void {
  for (const part of parts) {
    if (seen.has(part)) continue;
    seen.add(part);
    for (const [name, value] of Object.entries(part)) {
      if (typeof value === 'function') continue;
      if (isData(value)) Object.assign(part, { [name]: visit(value) });
      else walk([value], visit, seen);
    }
  }
}

export function stateOf(parts: object[]): unknown[] {
  const state: unknown[] = [];
  walk(parts, (value) => state[state.push(value) - 1]);
  return state;
}

/** `parts` must be of the same classes as those that the state was taken from. What they held is destroyed. */
export function restoreState(parts: object[], state: unknown[]): void {
  const arrays = stateOf(parts).flat().filter(ArrayBuffer.isView);
  let at = 0;
  walk(parts, () => state[at++]);
  // Moved to a copy that nobody keeps, their memory is freed at once, and not at the next full garbage collection.
  const transfer = [...new Set(arrays.map(({ buffer }) => buffer as ArrayBuffer))];
  structuredClone(transfer, { transfer });
}
