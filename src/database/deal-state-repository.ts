import type { DealState } from "@/models/deal";
import type { SqlConnection, SqlValue } from "@/models/dependencies";

const ORPHAN_RETENTION_MS = 90 * 24 * 60 * 60 * 1000;
const COLUMNS = "dealId, read, saved, savedAt, openedAt, imageFileName";

type DealStateRow = Omit<DealState, "read" | "saved"> & { read: number; saved: number };

async function queryStates(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<DealState[]> {
  const rows = await connection.getAllAsync<DealStateRow>(sql, parameters);
  return rows.map((row) => ({ ...row, read: Boolean(row.read), saved: Boolean(row.saved) }));
}

export function selectDealStates(connection: SqlConnection): Promise<DealState[]> {
  return queryStates(connection, `SELECT ${COLUMNS} FROM dealStates`, []);
}

/** A null `openedAt` keeps the stored value. Like every update here, returns the changed rows. */
export function markDealsRead(
  connection: SqlConnection,
  dealIds: string[],
  openedAt: number | null,
): Promise<DealState[]> {
  // SQLite requires a WHERE clause between SELECT and ON CONFLICT.
  return queryStates(
    connection,
    `INSERT INTO dealStates (dealId, read, openedAt) SELECT value, 1, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET read = 1, openedAt = coalesce(excluded.openedAt, openedAt)
     RETURNING ${COLUMNS}`,
    [openedAt, JSON.stringify(dealIds)],
  );
}

/** Leaves a deal that is already saved unchanged. */
export function markDealsSaved(
  connection: SqlConnection,
  savedAtByDealId: Record<string, number>,
): Promise<DealState[]> {
  return queryStates(
    connection,
    `INSERT INTO dealStates (dealId, saved, savedAt) SELECT key, 1, value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET saved = 1, savedAt = excluded.savedAt WHERE NOT saved
     RETURNING ${COLUMNS}`,
    [JSON.stringify(savedAtByDealId)],
  );
}

export function markDealsUnsaved(
  connection: SqlConnection,
  dealIds: string[],
): Promise<DealState[]> {
  return queryStates(
    connection,
    `UPDATE dealStates SET saved = 0, savedAt = NULL
     WHERE dealId IN (SELECT value FROM json_each(?)) RETURNING ${COLUMNS}`,
    [JSON.stringify(dealIds)],
  );
}

export function updateImageFileName(
  connection: SqlConnection,
  dealId: string,
  imageFileName: string,
): Promise<DealState[]> {
  return queryStates(
    connection,
    `UPDATE dealStates SET imageFileName = ? WHERE dealId = ? RETURNING ${COLUMNS}`,
    [imageFileName, dealId],
  );
}

export function clearUnsavedImageFileNames(connection: SqlConnection): Promise<DealState[]> {
  return queryStates(
    connection,
    `UPDATE dealStates SET imageFileName = NULL
     WHERE NOT saved AND imageFileName IS NOT NULL RETURNING ${COLUMNS}`,
    [],
  );
}

/** Deletes the states whose deal has been absent for ORPHAN_RETENTION_MS. */
export async function pruneOrphanedStates(connection: SqlConnection, now: number): Promise<void> {
  const hasDeal = "EXISTS (SELECT 1 FROM deals WHERE id = dealId)";
  await connection.runAsync(
    `UPDATE dealStates SET orphanedAt = NULL WHERE orphanedAt IS NOT NULL AND ${hasDeal}`,
    [],
  );
  await connection.runAsync(
    `UPDATE dealStates SET orphanedAt = ? WHERE orphanedAt IS NULL AND NOT ${hasDeal}`,
    [now],
  );
  await connection.runAsync(
    "DELETE FROM dealStates WHERE orphanedAt < ? AND imageFileName IS NULL",
    [now - ORPHAN_RETENTION_MS],
  );
}
