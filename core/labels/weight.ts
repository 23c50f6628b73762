/** "2 lb 5 oz". */
export function formatWeight(weightOz: number): string {
  const [pounds, ounces] = [Math.floor(weightOz / 16), weightOz % 16];
  return [pounds > 0 && `${pounds} lb`, (ounces > 0 || pounds === 0) && `${ounces} oz`].filter(Boolean).join(' ');
}
