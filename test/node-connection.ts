import { Database } from "node-sqlite3-wasm";

import type { SqlConnection } from "@/models/dependencies";

/** An in-memory SQLite database behind expo-sqlite's interface. */
export function createNodeConnection(): SqlConnection {
  const database = new Database();
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters) as never[],
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

/** Makes every `operation` on `table` fail for rows that satisfy `condition`. */
export function failWrites(
  connection: SqlConnection,
  operation: "INSERT" | "UPDATE" | "DELETE",
  table: string,
  condition = "true",
): Promise<void> {
  return connection.execAsync(
    `CREATE TRIGGER fail_${operation}_${table} BEFORE ${operation} ON ${table} WHEN ${condition}
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
}
