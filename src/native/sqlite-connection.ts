import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/models/dependencies";

export function openSqliteConnection(): Promise<SqlConnection> {
  return openDatabaseAsync("salewire.db");
}
