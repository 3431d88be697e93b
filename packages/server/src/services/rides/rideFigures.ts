// The distance, speeds, calories and CO2 of a ride.

import { calculateDistanceM, HOUR_MS, SECOND_MS } from '@spokewatch/shared';
import { MIN_RIDING_SPEED_KMH, type RideFix } from './rideActivity';

const MAX_RIDING_SPEED_KMH = 80;
const KCAL_PER_KM = 18;
const REFERENCE_WEIGHT_KG = 75;

interface Segment {
  distanceKm: number;
  durationMs: number;
  speedKmh: number;
}

export interface RideFigures {
  distanceKm: number;
  movingDurationSeconds: number;
  avgKmh: number;
  maxKmh: number;
}

/** Fixed when a ride is first recorded. */
export interface RideFactors {
  weightKg: number;
  co2KgPerKm: number;
}

/** Returns 0 if `durationMs` is 0. */
export function calculateSpeedKmh(
  distanceKm: number,
  durationMs: number
): number {
  return durationMs === 0 ? 0 : distanceKm / (durationMs / HOUR_MS);
}

export function measureSegment(from: RideFix, to: RideFix): Segment {
  const distanceKm = calculateDistanceM(from, to) / 1000;
  const durationMs = to.timestampMs - from.timestampMs;
  return {
    distanceKm,
    durationMs,
    speedKmh: calculateSpeedKmh(distanceKm, durationMs),
  };
}

export function isGpsJump(segment: Segment): boolean {
  return segment.speedKmh > MAX_RIDING_SPEED_KMH;
}

/** `fixes` are all the fixes from the ride's start to its end, oldest first. */
export function calculateRideFigures(fixes: RideFix[]): RideFigures {
  let distanceKm = 0;
  let movingDurationMs = 0;
  let maxKmh = 0;
  let previousFix: RideFix | undefined;

  for (const fix of fixes) {
    const segment = previousFix && measureSegment(previousFix, fix);
    if (segment && !isGpsJump(segment)) {
      distanceKm += segment.distanceKm;
      if (segment.speedKmh >= MIN_RIDING_SPEED_KMH) {
        movingDurationMs += segment.durationMs;
      }
    }
    if (fix.speedKmh <= MAX_RIDING_SPEED_KMH) {
      maxKmh = Math.max(maxKmh, fix.speedKmh);
    }
    previousFix = fix;
  }

  return {
    distanceKm,
    movingDurationSeconds: movingDurationMs / SECOND_MS,
    avgKmh: calculateSpeedKmh(distanceKm, movingDurationMs),
    maxKmh,
  };
}

export function calculateRideEstimates(
  distanceKm: number,
  { weightKg, co2KgPerKm }: RideFactors
): { kcal: number; co2Kg: number } {
  return {
    kcal: Math.round(
      (distanceKm * KCAL_PER_KM * weightKg) / REFERENCE_WEIGHT_KG
    ),
    co2Kg: distanceKm * co2KgPerKm,
  };
}
