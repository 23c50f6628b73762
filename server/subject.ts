import type { Cli } from './cli/cli';
import type { Context, Installation } from './context';
import type { Change } from './database/transact';
import type { Api } from './http/api';
import type { JobHandler } from './jobs/kind';

/** One line of `toyback doctor`. */
export interface Finding {
  topic: string;
  verdict: 'ok' | 'warning' | 'problem';
  detail: string;
}

/** How a folder plugs into the program. */
export interface Subject {
  routes?(api: Api): void;
  jobs?: JobHandler[];
  commands?(cli: Cli): void;
  /** Runs once before the server listens. What it returns runs when the server stops. */
  start?(ctx: Context): Promise<(() => Promise<void>) | undefined>;
  /** Checks keys and settings, spending nothing. */
  diagnose?(installation: Installation): Promise<Finding[]>;
  /** What "download my data" holds of this subject, by heading. */
  exportPerson?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
  /** Removes every trace of a person whose account is being deleted. */
  erasePerson?(change: Change, userId: string): Promise<void>;
}
