import type { Cli } from '../cli/cli';
import { csvLines } from '../sheets/write-csv';

export function notFoundCommand(cli: Cli): void {
  cli
    .command('catalog not-found')
    .description('Write the commonest searches and barcodes that found nothing, and still would, as CSV')
    .action(() =>
      cli.withInstallation(async (installation) => {
        const { LiveCatalog } = await import('../search/live-catalog');
        const { commonestMisses } = await import('../search/misses');
        const catalog = new LiveCatalog(installation);
        await catalog.load();
        await catalog.stopRehearsing();
        const rows = [];
        for (const kind of ['search', 'barcode'] as const) {
          const misses = await commonestMisses({ db: installation.db, catalog }, kind);
          rows.push(...misses.map(({ text, count, lastDay }) => [kind, text, count, lastDay]));
        }
        process.stdout.write(csvLines([['kind', 'text', 'count', 'last_day'], ...rows]));
      }),
    );
}
