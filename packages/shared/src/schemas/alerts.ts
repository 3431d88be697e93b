import * as v from 'valibot';
import { IdSchema, TimestampSchema } from './common';

export const SPEED_ALERT_THRESHOLD_KMH = 50;
export const MOVED_ALERT_SUPPRESSION_MINUTES = 15;
const MAX_READ_ALERT_ID_COUNT = 1000;

export const TrackerEventSchema = v.object({
  id: IdSchema,
  bikeId: IdSchema,
  ts: TimestampSchema,
  type: v.picklist([
    'speed',
    'fall',
    'moved',
    'geofence_enter',
    'geofence_exit',
  ]),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  geofenceId: v.nullable(IdSchema),
  /** The geofence's name at the time of the event. It outlives the geofence. */
  geofenceName: v.nullable(v.string()),
  speedKmh: v.nullable(v.number()),
});
export type TrackerEvent = v.InferOutput<typeof TrackerEventSchema>;

export const AlertSchema = v.object({
  id: IdSchema,
  eventId: IdSchema,
  sentAt: TimestampSchema,
  read: v.boolean(),
  bikeNickname: v.string(),
  event: TrackerEventSchema,
});
export type Alert = v.InferOutput<typeof AlertSchema>;

/** Returns the sentence that the inbox, the notification and the email show for `alert`. */
export function formatAlertTitle({ bikeNickname, event }: Alert): string {
  switch (event.type) {
    case 'speed':
      // Rounds up, so that 50.3 km/h is not displayed as the threshold itself.
      return `${bikeNickname} reached ${Math.ceil(event.speedKmh ?? SPEED_ALERT_THRESHOLD_KMH)} km/h`;
    case 'fall':
      return `${bikeNickname} fell over`;
    case 'moved':
      return `${bikeNickname} was moved`;
    case 'geofence_enter':
      return `${bikeNickname} arrived at ${event.geofenceName}`;
    case 'geofence_exit':
      return `${bikeNickname} left ${event.geofenceName}`;
  }
}

export const AlertPageSchema = v.object({
  items: v.array(AlertSchema),
  nextCursor: v.nullable(v.string()),
  unreadCount: v.number(),
});
export type AlertPage = v.InferOutput<typeof AlertPageSchema>;

export const MarkAlertsReadRequestSchema = v.object({
  ids: v.pipe(v.array(IdSchema), v.maxLength(MAX_READ_ALERT_ID_COUNT)),
});

export const MarkAllAlertsReadRequestSchema = v.object({
  /** The newest alert that the owner has seen. Newer ones stay unread. */
  newestAlertId: IdSchema,
});

export const AlertPrefRequestSchema = v.object({
  speed: v.boolean(),
  fall: v.boolean(),
  moved: v.boolean(),
  geofence: v.boolean(),
});
export type AlertPrefRequest = v.InferOutput<typeof AlertPrefRequestSchema>;

export const AlertPrefSchema = v.object({
  bikeId: IdSchema,
  ...AlertPrefRequestSchema.entries,
  movedAlertSuppressedUntil: v.nullable(TimestampSchema),
});
export type AlertPref = v.InferOutput<typeof AlertPrefSchema>;
