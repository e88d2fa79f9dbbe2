import type { Queryable } from "../database/pool.ts";
import type { FeedbackType, NewFeedback } from "./schemas.ts";

export type StoredFeedback = Omit<NewFeedback, "sentAt"> & { sentAt: Date; receivedAt: Date };

export type FeedbackFilter = { type?: FeedbackType; since?: Date; limit: number };

/** Stores `feedback` unless its ID is already stored. A blank contact is stored as null. */
export async function saveFeedback(database: Queryable, feedback: NewFeedback): Promise<void> {
  const { id, type, message, contact, appVersion, sentAt } = feedback;
  await database.query(
    `INSERT INTO feedback (id, type, message, contact, app_version, sent_at)
     VALUES ($1, $2, $3, nullif($4, ''), $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, type, message, contact, appVersion, new Date(sentAt)],
  );
}

/** Newest first. */
export async function listFeedback(
  database: Queryable,
  { type, since, limit }: FeedbackFilter,
): Promise<StoredFeedback[]> {
  const { rows } = await database.query<StoredFeedback>(
    `SELECT id, type, message, contact,
       app_version AS "appVersion", sent_at AS "sentAt", received_at AS "receivedAt"
     FROM feedback
     WHERE ($1::text IS NULL OR type = $1) AND ($2::timestamptz IS NULL OR received_at >= $2)
     ORDER BY received_at DESC
     LIMIT $3`,
    [type, since, limit],
  );
  return rows;
}
