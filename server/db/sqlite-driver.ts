import Sqlite from "better-sqlite3";
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from "kysely";
import { LRUCache } from "lru-cache";

/** One open handle on the file, with its prepared statements. */
class Handle {
  readonly file: Sqlite.Database;
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: 1000,
    maxSize: 2_000_000,
    sizeCalculation: (_, text) => text.length,
  });

  constructor(path: string) {
    this.file = new Sqlite(path);
    this.file.pragma("journal_mode = WAL");
    // Not kept in the file; without it a commit can return before it is on disk.
    this.file.pragma("synchronous = FULL");
    this.file.pragma("foreign_keys = ON");
  }

  prepare(text: string): Sqlite.Statement {
    let statement = this.statements.get(text);
    if (!statement) this.statements.set(text, (statement = this.file.prepare(text)));
    return statement;
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** Writers take turns on one handle. Reads outside a transaction use another, so they neither wait nor see uncommitted rows. */
class Handles {
  readonly writer: Handle;
  readonly reader: Handle;
  private lastTurn: Promise<void> = Promise.resolve();

  constructor(path: string) {
    this.writer = new Handle(path);
    this.reader = new Handle(path);
  }

  /** Resolves to the function that ends the turn. */
  takeTurn(): Promise<() => void> {
    const previous = this.lastTurn;
    let endTurn: () => void;
    this.lastTurn = new Promise((resolve) => (endTurn = resolve));
    return previous.then(() => endTurn);
  }
}

class Connection implements DatabaseConnection {
  private endTurn: (() => void) | null = null;

  constructor(private readonly handles: Handles) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { reader, writer } = this.handles;
    if (this.endTurn) {
      // A full disk makes SQLite roll back by itself; what follows must not then commit piecemeal.
      if (!writer.file.inTransaction) throw new Error("The transaction was rolled back.");
      return writer.run(query);
    }
    if (reader.prepare(query.sql).readonly) return reader.run(query);
    const endTurn = await this.handles.takeTurn();
    try {
      return writer.run(query);
    } finally {
      endTurn();
    }
  }

  streamQuery(): never {
    throw new Error("Read SQLite in pages, not streams.");
  }

  async begin(): Promise<void> {
    this.endTurn = await this.handles.takeTurn();
    this.handles.writer.prepare("begin immediate").run();
  }

  async end(command: "commit" | "rollback"): Promise<void> {
    const { writer } = this.handles;
    if (command === "commit" || writer.file.inTransaction) writer.prepare(command).run();
  }

  async release(): Promise<void> {
    this.endTurn?.();
  }
}

/** Kysely's own SQLite driver prepares each statement anew, begins deferred, and makes reads queue behind writes. */
export function sqliteDialect(path: string): Dialect {
  const handles = new Handles(path);
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => new Connection(handles),
    beginTransaction: (connection: Connection) => connection.begin(),
    commitTransaction: (connection: Connection) => connection.end("commit"),
    rollbackTransaction: (connection: Connection) => connection.end("rollback"),
    releaseConnection: (connection: Connection) => connection.release(),
    async destroy() {
      const endTurn = await handles.takeTurn();
      handles.reader.file.close();
      handles.writer.file.close();
      endTurn();
    },
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
