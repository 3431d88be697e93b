// Formats the figures of rides and statistics.

import type { Bike, Ride } from '@spokewatch/shared';
import { formatNumber } from './numberFormat';
import { formatDuration, formatTime } from './timeFormat';

/** From this mass on, fractions of a kilogram are omitted. */
const MIN_WHOLE_CO2_KG = 100;

export function formatKilometres(distanceKm: number): string {
  return `${formatNumber(distanceKm, 1)} km`;
}

export function formatRideSpeed(speedKmh: number): string {
  return `${formatNumber(speedKmh, 1)} km/h`;
}

export function formatCalories(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

export function formatCo2(co2Kg: number): string {
  return `${formatNumber(co2Kg, co2Kg < MIN_WHOLE_CO2_KG ? 2 : 0)} kg`;
}

export function formatRideCount(rideCount: number): string {
  return rideCount === 1 ? '1 ride' : `${formatNumber(rideCount)} rides`;
}

/** Returns `Thu, 7 Jan 2027`. */
export function formatRideDate({ start }: Ride): string {
  return new Date(start).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatRideTimes({ start, end }: Ride): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

export function formatRideDuration({ start, end }: Ride): string {
  return formatDuration(Date.parse(end) - Date.parse(start));
}

/** Returns the name of the ride's bike, or undefined if it is the only one in `pairedBikes`. */
export function formatRideBike(
  ride: Ride,
  pairedBikes: Bike[]
): string | undefined {
  if (!pairedBikes.some(bike => bike.id === ride.bikeId)) {
    return `${ride.bikeNickname} (unpaired)`;
  }
  return pairedBikes.length > 1 ? ride.bikeNickname : undefined;
}
