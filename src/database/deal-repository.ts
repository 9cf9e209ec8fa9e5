import chunk from "lodash/chunk";

import { createSearchText } from "@/domain/search/search-text";
import { POOL_CAPACITY, type Deal } from "@/models/deal";
import type { SqlConnection, SqlValue } from "@/models/dependencies";
import type { SourceToggle } from "@/models/source";

const ROWS_PER_STATEMENT = 50;

/** Written once, so that an edited post keeps its position in the list. */
const FIXED_COLUMNS = ["id", "sourceId", "publishedAt", "fetchedAt", "canonicalUrl"] as const;
// prettier-ignore
const EDITABLE_COLUMNS = [
  "title", "url", "summary", "imageUrl", "priceCents", "listPriceCents", "currency", "merchant",
  "sourceName", "publisher", "region", "supportsPreview", "shortTitle", "titleKey",
] as const;
const LIST_COLUMNS = [...FIXED_COLUMNS, ...EDITABLE_COLUMNS];
const DETAIL_COLUMNS = ["searchText", "previewHtml"];

const IS_SAVED = "EXISTS (SELECT 1 FROM dealStates WHERE dealId = deals.id AND saved)";

type DealRecord = Omit<Deal, "supportsPreview"> & { supportsPreview: number };

async function queryDeals(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<Deal[]> {
  const rows = await connection.getAllAsync<DealRecord>(sql, parameters);
  return rows.map((row) => ({ ...row, supportsPreview: Boolean(row.supportsPreview) }));
}

async function insertDeals(
  connection: SqlConnection,
  deals: Deal[],
  conflictAction: string,
): Promise<Deal[]> {
  const columns = [...LIST_COLUMNS, ...DETAIL_COLUMNS];
  const placeholders = `(${columns.map(() => "?").join()})`;
  const writtenDeals: Deal[] = [];
  for (const batch of chunk(deals, ROWS_PER_STATEMENT)) {
    const sql = `INSERT INTO deals (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
                 ON CONFLICT (id) ${conflictAction} RETURNING ${LIST_COLUMNS.join()}`;
    const parameters = batch.flatMap((deal) => [
      ...LIST_COLUMNS.map((column) => deal[column]),
      createSearchText(deal),
      deal.previewHtml ?? null,
    ]);
    writtenDeals.push(...(await queryDeals(connection, sql, parameters)));
  }
  return writtenDeals;
}

export function selectDeals(connection: SqlConnection): Promise<Deal[]> {
  return queryDeals(connection, `SELECT ${LIST_COLUMNS.join()} FROM deals`, []);
}

/** Inserts new deals and updates edited ones, unless they are saved. Returns the changed rows. */
export function upsertDeals(connection: SqlConnection, deals: Deal[]): Promise<Deal[]> {
  const columns = [...EDITABLE_COLUMNS, ...DETAIL_COLUMNS];
  const storedValues = `(${columns.join()})`;
  const newValues = `(${columns.map((column) => `excluded.${column}`).join()})`;
  return insertDeals(
    connection,
    deals,
    `DO UPDATE SET ${storedValues} = ${newValues}
     WHERE ${storedValues} IS NOT ${newValues} AND NOT ${IS_SAVED}`,
  );
}

/** Inserts the deals that are not stored yet, and returns those rows. */
export function insertMissingDeals(connection: SqlConnection, deals: Deal[]): Promise<Deal[]> {
  return insertDeals(connection, deals, "DO NOTHING");
}

function buildNewestIdsQuery(toggle: SourceToggle): string {
  return `SELECT id FROM deals WHERE sourceId IN (SELECT id FROM sources WHERE ${toggle})
          ORDER BY publishedAt DESC, id LIMIT ${POOL_CAPACITY}`;
}

/** Deletes the deals that are not saved, in `protectedIds`, or among either list's newest. */
export async function evictOldestDeals(
  connection: SqlConnection,
  protectedIds: string[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `DELETE FROM deals WHERE id IN (
       SELECT id FROM deals
       EXCEPT SELECT dealId FROM dealStates WHERE saved
       EXCEPT SELECT value FROM json_each(?)
       EXCEPT SELECT id FROM (${buildNewestIdsQuery("inSearch")})
       EXCEPT SELECT id FROM (${buildNewestIdsQuery("inFeatured")})
     ) RETURNING id`,
    [JSON.stringify(protectedIds)],
  );
  return rows.map(({ id }) => id);
}

export async function deleteUnsavedDeals(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `DELETE FROM deals WHERE NOT ${IS_SAVED} RETURNING id`,
    [],
  );
  return rows.map(({ id }) => id);
}

/** Returns the stored previews of `dealIds`, by deal id. */
export async function selectPreviews(
  connection: SqlConnection,
  dealIds: string[],
): Promise<Map<string, string>> {
  const rows = await connection.getAllAsync<{ id: string; previewHtml: string }>(
    `SELECT id, previewHtml FROM deals
     WHERE id IN (SELECT value FROM json_each(?)) AND previewHtml IS NOT NULL`,
    [JSON.stringify(dealIds)],
  );
  return new Map(rows.map(({ id, previewHtml }) => [id, previewHtml]));
}

/** Returns the index entries that contain all of `terms`, which must not be empty. */
export function selectSearchEntries(
  connection: SqlConnection,
  terms: string[],
): Promise<{ id: string; searchText: string }[]> {
  const conditions = terms.map(() => "instr(searchText, ?)").join(" AND ");
  return connection.getAllAsync(`SELECT id, searchText FROM deals WHERE ${conditions}`, terms);
}

/** Returns the size of the rows that deleteUnsavedDeals would delete. */
export async function measureUnsavedBytes(connection: SqlConnection): Promise<number> {
  const columnSizes = [...LIST_COLUMNS, ...DETAIL_COLUMNS].map(
    (column) => `total(octet_length(${column}))`,
  );
  const [row] = await connection.getAllAsync<{ byteCount: number }>(
    `SELECT ${columnSizes.join(" + ")} AS byteCount FROM deals WHERE NOT ${IS_SAVED}`,
    [],
  );
  return row?.byteCount ?? 0;
}
