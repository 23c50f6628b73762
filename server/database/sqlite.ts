import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';

// Kysely's own driver has one connection, and waits for another process's lock with the event loop stopped.
// Here reads have a connection of their own and a writer waits on a timer, so a long import holds up only writes.

const LOCK_PATIENCE_MS = 60_000;
const MAX_CACHED_STATEMENTS = 500;

class Handle {
  readonly sqlite: Sqlite.Database;
  readonly #statements = new Map<string, Sqlite.Statement>();

  constructor(file: string) {
    this.sqlite = new Sqlite(file);
    for (const setting of ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON', 'cache_size = -8000']) {
      this.sqlite.pragma(setting);
    }
  }

  prepare(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql);
    if (!statement) {
      if (this.#statements.size >= MAX_CACHED_STATEMENTS) this.#statements.clear();
      statement = this.sqlite.prepare(sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** Hands the one writing connection to one transaction at a time. */
class Writer {
  readonly handle: Handle;
  #last: Promise<void> = Promise.resolve();

  constructor(file: string) {
    this.handle = new Handle(file);
    this.handle.sqlite.pragma('busy_timeout = 0');
  }

  /** Begins a transaction, and returns the function that lets the next one begin. */
  async begin(): Promise<() => void> {
    const giveUpAt = Date.now() + LOCK_PATIENCE_MS;
    const before = this.#last;
    let release = (): void => {};
    this.#last = new Promise((resolve) => {
      release = resolve;
    });
    await before;
    for (;;) {
      try {
        this.handle.prepare('begin immediate').run();
        return release;
      } catch (error) {
        const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!busy || Date.now() > giveUpAt) {
          release();
          throw error;
        }
        await sleep(2);
      }
    }
  }
}

class Connection implements DatabaseConnection {
  #transaction?: { handle: Handle; end: () => void };

  constructor(
    private readonly reader: Handle,
    private readonly writer: Writer,
  ) {}

  async begin({ accessMode }: TransactionSettings): Promise<void> {
    if (accessMode === 'read only') {
      const handle = new Handle(this.reader.sqlite.name);
      handle.sqlite.exec('begin');
      this.#transaction = { handle, end: () => handle.sqlite.close() };
    } else {
      this.#transaction = { handle: this.writer.handle, end: await this.writer.begin() };
    }
  }

  commit(): void {
    this.#transaction?.handle.prepare('commit').run();
    this.end();
  }

  /** Rolls back whatever is still open. On a full disk SQLite has done so already. */
  end(): void {
    const transaction = this.#transaction;
    this.#transaction = undefined;
    try {
      if (transaction?.handle.sqlite.inTransaction) transaction.handle.sqlite.exec('rollback');
    } finally {
      transaction?.end();
    }
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.#transaction) return this.#transaction.handle.run(query);
    // The writer's cache outlives its own commits and the reader's does not, so an idle writer reads too.
    const idle = this.writer.handle.sqlite.inTransaction ? this.reader : this.writer.handle;
    if (query.sql.startsWith('pragma')) return this.reader.run(query);
    if (idle.prepare(query.sql).readonly) return idle.run(query);
    await this.begin({});
    try {
      const result = this.writer.handle.run<Row>(query);
      this.commit();
      return result;
    } finally {
      this.end();
    }
  }

  streamQuery(): never {
    throw new Error('Read a large table in pages, by key.');
  }
}

function createDriver(file: string): Driver {
  const reader = new Handle(file);
  // A reader waits only in a checkpoint or for another process's recovery, and must not stop the server for long.
  reader.sqlite.pragma('busy_timeout = 250');
  const writer = new Writer(file);
  return {
    init: async () => {},
    acquireConnection: async () => new Connection(reader, writer),
    beginTransaction: (connection: Connection, settings) => connection.begin(settings),
    commitTransaction: async (connection: Connection) => connection.commit(),
    rollbackTransaction: async (connection: Connection) => connection.end(),
    releaseConnection: async (connection: Connection) => connection.end(),
    destroy: async () => {
      reader.sqlite.close();
      writer.handle.sqlite.close();
    },
  };
}

export const sqliteDialect = (file: string): Dialect => ({
  createDriver: () => createDriver(file),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
