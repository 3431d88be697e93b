import type pg from 'pg';

export interface TrackerIdentity {
  frameNumber: string;
  normalizedFrameNumber: string;
  trackerCodeHash: string;
  secretHash: string | null;
  imei: string | null;
}

/** Returns the stored trackers that share a frame number, secret or IMEI with one of `trackers`. */
export async function listOverlappingTrackers(
  client: pg.PoolClient,
  trackers: TrackerIdentity[]
): Promise<TrackerIdentity[]> {
  const { rows } = await client.query<TrackerIdentity>(
    `SELECT frame_number AS "frameNumber", normalized_frame_number AS "normalizedFrameNumber",
            tracker_code_hash AS "trackerCodeHash", secret_hash AS "secretHash", imei
     FROM trackers
     WHERE normalized_frame_number = ANY($1) OR secret_hash = ANY($2) OR imei = ANY($3)`,
    [
      trackers.map(tracker => tracker.normalizedFrameNumber),
      trackers.map(tracker => tracker.secretHash),
      trackers.map(tracker => tracker.imei),
    ]
  );
  return rows;
}

/** Locks the existing rows in id order, as lockTrackers does, so that the two cannot deadlock. */
export async function upsertTrackers(
  client: pg.PoolClient,
  trackers: TrackerIdentity[]
): Promise<void> {
  await client.query(
    'SELECT FROM trackers WHERE normalized_frame_number = ANY($1) ORDER BY id FOR UPDATE',
    [trackers.map(tracker => tracker.normalizedFrameNumber)]
  );
  await client.query(
    `INSERT INTO trackers (frame_number, normalized_frame_number, tracker_code_hash, secret_hash, imei)
     SELECT * FROM json_to_recordset($1) AS tracker(
       "frameNumber" text, "normalizedFrameNumber" text, "trackerCodeHash" text, "secretHash" text, imei text)
     ON CONFLICT (normalized_frame_number) DO UPDATE
     SET frame_number = excluded.frame_number, tracker_code_hash = excluded.tracker_code_hash,
         secret_hash = excluded.secret_hash, imei = excluded.imei`,
    [JSON.stringify(trackers)]
  );
}
