import * as v from 'valibot';
import {
  createListSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  TextSchema,
} from './common';

export const MAX_GEOFENCES_PER_OWNER = 20;
export const MAX_GEOFENCE_NAME_LENGTH = 40;
export const MIN_GEOFENCE_RADIUS_M = 50;
export const MAX_GEOFENCE_RADIUS_M = 5000;

export const GeofenceRequestSchema = v.object({
  name: v.pipe(
    TextSchema,
    v.nonEmpty(),
    v.maxCodePoints(MAX_GEOFENCE_NAME_LENGTH)
  ),
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  radiusM: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_GEOFENCE_RADIUS_M),
    v.maxValue(MAX_GEOFENCE_RADIUS_M)
  ),
  notifyEnter: v.boolean(),
  notifyExit: v.boolean(),
});
export type GeofenceRequest = v.InferOutput<typeof GeofenceRequestSchema>;

export const GeofenceSchema = v.object({
  id: IdSchema,
  bikeId: IdSchema,
  ...GeofenceRequestSchema.entries,
  lastInside: v.nullable(v.boolean()),
});
export type Geofence = v.InferOutput<typeof GeofenceSchema>;

export const GeofenceListSchema = createListSchema(GeofenceSchema);
