/** The array itself if it has a place at `index`, or else a longer copy. */
export function withRoom(array: Int32Array, index: number): Int32Array {
  if (index < array.length) return array;
  const longer = new Int32Array(Math.max(index + 1, array.length * 2));
  longer.set(array);
  return longer;
}
