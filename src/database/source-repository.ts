import type { SqlConnection } from "@/models/dependencies";
import type { Source, SourceDefinition, SourceFetchStatus, SourceToggle } from "@/models/source";

type SourceRow = Pick<Source, "id" | "sortOrder"> &
  SourceFetchStatus &
  Record<SourceToggle, number>;

/**
 * Adds the sources that are new in `catalog`, after the existing ones, and deletes retired ones.
 * Names and URLs come from `catalog`; toggles, order and status come from the database.
 */
export async function syncSources(
  connection: SqlConnection,
  catalog: SourceDefinition[],
): Promise<Source[]> {
  const catalogJson = JSON.stringify(catalog);
  await connection.runAsync(
    "DELETE FROM sources WHERE id NOT IN (SELECT value ->> 'id' FROM json_each(?))",
    [catalogJson],
  );
  await connection.runAsync(
    `INSERT OR IGNORE INTO sources (id, inFeatured, inSearch, sortOrder)
     SELECT value ->> 'id', value ->> 'inFeatured', value ->> 'inSearch',
            key + (SELECT coalesce(max(sortOrder) + 1, 0) FROM sources)
     FROM json_each(?)`,
    [catalogJson],
  );

  const rows = await connection.getAllAsync<SourceRow>("SELECT * FROM sources", []);
  return rows.flatMap((row) => {
    const definition = catalog.find(({ id }) => id === row.id);
    const toggles = { inFeatured: Boolean(row.inFeatured), inSearch: Boolean(row.inSearch) };
    return definition ? { ...definition, ...row, ...toggles } : [];
  });
}

export async function updateSourceToggle(
  connection: SqlConnection,
  sourceId: string,
  toggle: SourceToggle,
  isEnabled: boolean,
): Promise<void> {
  await connection.runAsync(`UPDATE sources SET ${toggle} = ? WHERE id = ?`, [isEnabled, sourceId]);
}

export async function updateSourceOrder(
  connection: SqlConnection,
  orderedIds: string[],
): Promise<void> {
  await connection.runAsync(
    `UPDATE sources SET sortOrder = ordered.key
     FROM json_each(?) AS ordered WHERE ordered.value = sources.id`,
    [JSON.stringify(orderedIds)],
  );
}

export async function updateSourceStatus(
  connection: SqlConnection,
  sourceIds: string[],
  status: Partial<SourceFetchStatus>,
): Promise<void> {
  const assignments = Object.keys(status).map((column) => `${column} = ?`);
  await connection.runAsync(
    `UPDATE sources SET ${assignments.join()} WHERE id IN (SELECT value FROM json_each(?))`,
    [...Object.values(status), JSON.stringify(sourceIds)],
  );
}
