import PQueue from "p-queue";

import type { SqlConnection } from "@/models/dependencies";

import { migrateSchema } from "./migrations";

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

interface TaskOptions {
  /** Lets the tasks that a user is waiting for run first. */
  isBackground?: boolean;
}

/**
 * Serialises access to one connection. Overlapping expo-sqlite transactions roll each other back,
 * and a read between their statements would see uncommitted rows.
 */
export class AppDatabase {
  private readonly queue = new PQueue({ concurrency: 1 });

  private constructor(private readonly connection: SqlConnection) {}

  static async open(connection: SqlConnection): Promise<AppDatabase> {
    // auto_vacuum takes effect only before the file's first write.
    await connection.execAsync(
      "PRAGMA auto_vacuum = INCREMENTAL; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;",
    );
    await migrateSchema(connection);
    return new AppDatabase(connection);
  }

  /** Runs `task` alone, outside a transaction. */
  runTask<Result>(task: Task<Result>, { isBackground }: TaskOptions = {}): Promise<Result> {
    const priority = isBackground ? 0 : 1;
    // There is no timeout; throwOnTimeout only removes void from the return type.
    return this.queue.add(() => task(this.connection), { priority, throwOnTimeout: true });
  }

  /** Runs `task` alone, and rolls back its writes when it rejects. */
  runTransaction<Result>(task: Task<Result>, options?: TaskOptions): Promise<Result> {
    return this.runTask(async (connection) => {
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    }, options);
  }

  /** Returns free pages to the file system. Unlike VACUUM, it does not copy the saved deals. */
  compactFile(): Promise<void> {
    return this.runTask((connection) =>
      connection.execAsync("PRAGMA incremental_vacuum; PRAGMA wal_checkpoint(TRUNCATE);"),
    );
  }
}
