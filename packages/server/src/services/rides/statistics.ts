import {
  SECOND_MS,
  type Statistics,
  type StatisticsQuery,
} from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { calculateSpeedKmh } from './rideFigures';
import { type BucketSums, sumRidesByBucket } from './rideQueries';
import { createRideFilter } from './rides';
import { calculatePeriodBoundaries } from './statisticsPeriod';

function sumField(buckets: BucketSums[], field: keyof BucketSums): number {
  return buckets.reduce((sum, bucket) => sum + bucket[field], 0);
}

function calculateTotals(buckets: BucketSums[]): Statistics['totals'] {
  const distanceKm = sumField(buckets, 'distanceKm');
  const movingDurationMs =
    sumField(buckets, 'movingDurationSeconds') * SECOND_MS;
  return {
    distanceKm,
    kcal: sumField(buckets, 'kcal'),
    co2Kg: sumField(buckets, 'co2Kg'),
    avgKmh: calculateSpeedKmh(distanceKm, movingDurationMs),
    rideCount: sumField(buckets, 'rideCount'),
  };
}

export async function getStatistics(
  { pool, clock }: ServerDependencies,
  userId: string,
  query: StatisticsQuery
): Promise<Statistics> {
  const { from, to, bucketStarts } = calculatePeriodBoundaries(
    query,
    clock.getCurrentTime()
  );
  const filter = await createRideFilter(pool, userId, query.bikeId);
  const bucketSums = await sumRidesByBucket(pool, filter, bucketStarts, to);
  const distanceByBucketIndex = new Map(
    bucketSums.map(sums => [sums.bucketIndex, sums.distanceKm])
  );
  return {
    from,
    to,
    totals: calculateTotals(bucketSums),
    buckets: bucketStarts.map((start, index) => ({
      start,
      distanceKm: distanceByBucketIndex.get(index) ?? 0,
    })),
  };
}
