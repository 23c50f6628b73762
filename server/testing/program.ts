import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = process.env.TOYBACK_BIN ?? fileURLToPath(new URL('../../dist/toyback.js', import.meta.url));

const environment = (settings) => ({
  PATH: process.env.PATH,
  PORT: '0',
  RATE_LIMIT: 'off',
  LOG_LEVEL: 'error',
  ...settings,
});

/** Runs a command of the built program to its end. */
export const runCommand = (settings, ...args: string[]) =>
  new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [BIN, ...args],
      { env: environment(settings), maxBuffer: 2 ** 30 },
      (error, stdout, stderr) => resolve({ code: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });

/** Starts the built program as a server, and resolves once it listens. */
export async function startProgram(settings, args = ['serve', '--sandbox']) {
  const child = spawn(process.execPath, [BIN, ...args], { env: environment(settings) });
  const exited = once(child, 'exit').then(([code]) => code);
  let log = '';
  child.stderr.on('data', (chunk) => {
    log = (log + chunk).slice(-20_000);
  });
  const greeting = await Promise.race([once(child.stdout, 'data').then(String), exited.then(() => '')]);
  const url = /http:\S+/.exec(greeting)?.[0];
  if (!url) throw new Error(`The server did not start: ${log}`);
  return {
    url,
    greeting,
    pid: child.pid,
    log: () => log,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
