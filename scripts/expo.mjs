import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './sources.mjs';

export const APP = join(ROOT, 'app');

/** Runs Expo's command in the app's folder, with no network. */
export function expo(args, env = {}) {
  const cli = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, ...args], {
    cwd: APP,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
