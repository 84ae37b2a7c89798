import { Database } from "node-sqlite3-wasm";

// Real SQLite behind the three expo-sqlite calls that the app makes. It outlives the connections made to it.
export class Disk {
  database;
  statements = [];
  // Called before each statement; may delay it or throw.
  before = null;
  private generation = 0;

  constructor(file?) {
    this.database = new Database(file);
  }

  // Connecting again is a restart: the earlier connection stops dead, mid-transaction if need be.
  connect() {
    const own = ++this.generation;
    if (this.database.inTransaction) this.database.exec("rollback");
    const guarded = (action) => async (source, params) => {
      if (source) await this.before?.(source);
      if (own !== this.generation) return new Promise(() => {});
      this.statements.push(source);
      return action(source, params);
    };
    return {
      execAsync: guarded((source) => this.database.exec(source)),
      getAllAsync: guarded((source, params) =>
        this.database.all(source, params),
      ),
      isInTransactionAsync: guarded(() => this.database.inTransaction),
    };
  }

  all(source, params?) {
    return this.database.all(source, params);
  }

  setFull(isFull) {
    this.database.exec(`pragma max_page_count = ${isFull ? 1 : 1_000_000}`);
  }

  failOn(pattern) {
    this.before = (source) => {
      if (pattern?.test(source)) throw new Error("disk I/O error");
    };
  }
}
