// The values of the radius slider. They are roughly logarithmic, so that small areas are as easy to size as large ones.

import {
  MAX_GEOFENCE_RADIUS_M,
  MIN_GEOFENCE_RADIUS_M,
} from '@spokewatch/shared';

const INTERMEDIATE_STEPS_M = [
  60, 70, 80, 90, 100, 125, 150, 175, 200, 250, 300, 350, 400, 500, 600, 700,
  800, 900, 1000, 1200, 1500, 1700, 2000, 2500, 3000, 3500, 4000, 4500,
];
const RADIUS_STEPS_M = [
  MIN_GEOFENCE_RADIUS_M,
  ...INTERMEDIATE_STEPS_M,
  MAX_GEOFENCE_RADIUS_M,
];
const LAST_STEP_INDEX = RADIUS_STEPS_M.length - 1;

/** `fraction` is clamped to the range 0 to 1. */
export function convertFractionToRadiusM(fraction: number): number {
  const stepIndex = Math.round(Math.min(fraction, 1) * LAST_STEP_INDEX);
  return RADIUS_STEPS_M[stepIndex] ?? MIN_GEOFENCE_RADIUS_M;
}

export function convertRadiusToFraction(radiusM: number): number {
  return RADIUS_STEPS_M.findIndex(stepM => stepM >= radiusM) / LAST_STEP_INDEX;
}

export function incrementRadiusM(radiusM: number): number {
  return RADIUS_STEPS_M.find(stepM => stepM > radiusM) ?? MAX_GEOFENCE_RADIUS_M;
}

export function decrementRadiusM(radiusM: number): number {
  return (
    RADIUS_STEPS_M.filter(stepM => stepM < radiusM).pop() ??
    MIN_GEOFENCE_RADIUS_M
  );
}
