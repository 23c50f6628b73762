import { plural } from '@toyback/core/text/plural';
import type { Cli } from '../cli/cli';
import { readConfig } from '../config/config';
import { transact } from '../database/transact';
import { pausePayouts } from '../payouts/pause';
import type { Subject } from '../subject';
import { diagnose } from './doctor';

export function operationsCommands(cli: Cli, subjects: Subject[]): void {
  cli
    .command('doctor')
    .description('Check the settings and every key, spending nothing')
    .action(() =>
      cli.withInstallation(async (installation) => {
        const findings = await diagnose(installation, subjects);
        for (const { verdict, topic, detail } of findings) {
          console.log(`${verdict.padEnd(8)} ${topic}: ${detail.replaceAll('\n', '\n         ')}`);
        }
        if (findings.some(({ verdict }) => verdict === 'problem')) process.exitCode = 1;
      }),
    );

  cli
    .command('backup')
    .description('Write the SQLite database, its files and its secret to one archive')
    .argument('<file>')
    .action(async (file: string) => {
      const config = readConfig(process.env);
      await (await import('./backup')).backUp(config, file);
      console.log(`Backed up to ${file}.${config.s3 ? ' The files in the bucket are not in it.' : ''}`);
    });

  cli
    .command('restore')
    .description('Unpack a backup into a data folder that holds no database')
    .argument('<file>')
    .action(async (file: string) => {
      const config = readConfig(process.env);
      await (await import('./restore')).restore(config, file);
      console.log(`Restored to ${config.DATA_DIR}.`);
      await cli.withInstallation(async (installation) => {
        if (installation.sandbox) return;
        await transact(installation, (change) =>
          pausePayouts(change, 'A backup was restored. Compare recent payouts with PayPal and the bank.'),
        );
        console.log('Payouts are paused. Check what was paid after this backup was made, then resume them.');
      });
    });

  cli
    .command('move-to-postgres')
    .description("Move the data folder's database to DATABASE_URL, and its files to the bucket if one is set")
    .action(async () => {
      const { rows, files } = await (await import('./move-to-postgres')).moveToPostgres(readConfig(process.env));
      console.log(`Moved ${plural(rows, 'row')} and ${plural(files, 'file')}.`);
      console.log(
        "Give every server the contents of the data folder's `secret` file as SECRET, unless it is set already.",
      );
    });
}
