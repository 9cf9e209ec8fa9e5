import type { SqlConnection } from "@/models/dependencies";

/** Entry N upgrades user_version N to N + 1. A released entry never changes; append a new one. */
const MIGRATIONS = [
  `CREATE TABLE sources (
     id TEXT PRIMARY KEY NOT NULL,
     inFeatured INTEGER NOT NULL,
     inSearch INTEGER NOT NULL,
     sortOrder INTEGER NOT NULL,
     lastStatus TEXT NOT NULL DEFAULT 'pending',
     lastErrorReason TEXT,
     lastFetchedAt INTEGER,
     lastAttemptedAt INTEGER,
     lastDurationMs INTEGER
   );

   -- No foreign keys: a saved deal outlives its source, and a state outlives its deal.
   CREATE TABLE deals (
     id TEXT PRIMARY KEY NOT NULL,
     sourceId TEXT NOT NULL,
     publishedAt INTEGER NOT NULL,
     fetchedAt INTEGER NOT NULL,
     canonicalUrl TEXT NOT NULL,
     title TEXT NOT NULL,
     url TEXT NOT NULL,
     summary TEXT NOT NULL,
     imageUrl TEXT,
     priceCents INTEGER,
     listPriceCents INTEGER,
     currency TEXT,
     merchant TEXT,
     sourceName TEXT NOT NULL,
     publisher TEXT NOT NULL,
     region TEXT NOT NULL,
     supportsPreview INTEGER NOT NULL,
     shortTitle TEXT NOT NULL,
     titleKey TEXT NOT NULL,
     searchText TEXT NOT NULL,
     previewHtml TEXT
   );
   -- Covering indexes, so that eviction and search do not read the previews.
   CREATE INDEX dealsByRecency ON deals (publishedAt DESC, id, sourceId);
   CREATE INDEX dealSearchIndex ON deals (id, searchText);

   CREATE TABLE dealStates (
     dealId TEXT PRIMARY KEY NOT NULL,
     read INTEGER NOT NULL DEFAULT 0,
     saved INTEGER NOT NULL DEFAULT 0,
     savedAt INTEGER,
     openedAt INTEGER,
     imageFileName TEXT,
     orphanedAt INTEGER
   );`,
];

/** Applies each pending migration in its own transaction. */
export async function migrateSchema(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database is from a newer release: user_version=${storedVersion}, supported=${migrations.length}`,
    );
  }

  for (let version = storedVersion; version < migrations.length; version++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migrations[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
