import type { Subject } from '../subject';
import { ledgerCommands } from './commands';
import { ledgerRoutes } from './routes';

export const ledger: Subject = { routes: ledgerRoutes, commands: ledgerCommands };
