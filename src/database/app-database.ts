import PQueue from "p-queue";

import type { SqlConnection } from "@/models/dependencies";

import { migrateSchema } from "./migrations";

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Serialises access to one connection. Overlapping expo-sqlite transactions roll each other back,
 * and a read between their statements would see uncommitted rows.
 */
export class AppDatabase {
  private readonly queue = new PQueue({ concurrency: 1 });

  private constructor(private readonly connection: SqlConnection) {}

  static async open(connection: SqlConnection): Promise<AppDatabase> {
    await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;");
    await migrateSchema(connection);
    return new AppDatabase(connection);
  }

  /** Runs `task` after all earlier tasks, outside a transaction. */
  runTask<Result>(task: Task<Result>): Promise<Result> {
    return this.queue.add(() => task(this.connection), { throwOnTimeout: true });
  }

  /** Runs `task` after all earlier tasks, and rolls back its writes when it rejects. */
  runTransaction<Result>(task: Task<Result>): Promise<Result> {
    return this.runTask(async (connection) => {
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  /** Returns free pages to the file system. */
  compactFile(): Promise<void> {
    return this.runTask((connection) =>
      connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"),
    );
  }
}
