import type pg from "pg";
import type { Queryable } from "../database/pool.ts";
import { runInTransaction } from "../database/transaction.ts";
import type { OperatorStatus, Place, PlaceRecord } from "./schemas.ts";

type PlaceRow = { record: PlaceRecord } & (
  { value: OperatorStatus["value"]; set_at: Date; level_ft: number | null } | { value: null }
);

export async function listPlaces(database: Queryable): Promise<Place[]> {
  const { rows } = await database.query<PlaceRow>(
    `SELECT record, value, set_at, level_ft
     FROM places LEFT JOIN place_statuses ON place_id = id
     ORDER BY id COLLATE "C"`,
  );
  return rows.map((row) => ({
    ...row.record,
    status: row.value && {
      value: row.value,
      setAt: row.set_at.toISOString(),
      levelFt: row.level_ft,
    },
  }));
}

/** Serializes writers of the list across replicas and the CLI. Readers are not blocked. */
function runWithPlacesLock<T>(pool: pg.Pool, operation: (client: Queryable) => Promise<T>) {
  return runInTransaction(pool, async (client) => {
    await client.query("LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE");
    return operation(client);
  });
}

/** Returns the ids that were removed. A place that remains keeps its status. */
async function replacePlaces(client: Queryable, records: PlaceRecord[], isImported: boolean) {
  await client.query(
    `INSERT INTO places (id, record, is_imported)
     SELECT record ->> 'id', record, $2 FROM jsonb_array_elements($1) AS record
     ON CONFLICT (id) DO UPDATE SET record = excluded.record, is_imported = excluded.is_imported`,
    [JSON.stringify(records), isImported],
  );
  const { rows } = await client.query<{ id: string }>(
    "DELETE FROM places WHERE id <> ALL ($1) RETURNING id",
    [records.map(({ id }) => id)],
  );
  return rows.map(({ id }) => id);
}

/** Replaces the list with the operator's `records`, and returns the ids that were removed. */
export function storeImportedPlaces(pool: pg.Pool, records: PlaceRecord[]): Promise<string[]> {
  return runWithPlacesLock(pool, (client) => replacePlaces(client, records, true));
}

/** Replaces the list with `records`, unless the operator has imported one. */
export function storeSeedPlaces(pool: pg.Pool, records: PlaceRecord[]): Promise<void> {
  return runWithPlacesLock(pool, async (client) => {
    const { rowCount } = await client.query("SELECT FROM places WHERE is_imported LIMIT 1");
    if (rowCount === 0) await replacePlaces(client, records, false);
  });
}

/** Sets the status of `placeId`, or clears it when `status` is null. */
export async function storePlaceStatus(
  database: Queryable,
  placeId: string,
  status: OperatorStatus | null,
): Promise<void> {
  const { rowCount } = await database.query("SELECT FROM places WHERE id = $1", [placeId]);
  if (rowCount === 0) {
    throw new Error(`No place has the id ${JSON.stringify(placeId)}; "places list" shows the ids.`);
  }
  if (status === null) {
    await database.query("DELETE FROM place_statuses WHERE place_id = $1", [placeId]);
    return;
  }
  await database.query(
    `INSERT INTO place_statuses (place_id, value, set_at, level_ft) VALUES ($1, $2, $3, $4)
     ON CONFLICT (place_id) DO UPDATE SET value = $2, set_at = $3, level_ft = $4`,
    [placeId, status.value, status.setAt, status.levelFt],
  );
}
