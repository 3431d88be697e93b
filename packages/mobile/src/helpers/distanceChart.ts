// The bars, labels and scale of the statistics chart.

import type { Statistics, StatisticsPeriod } from '@spokewatch/shared';
import type { ValueAxis } from '../dependencies/barChart';
import { formatNumber } from './numberFormat';
import { formatKilometres } from './rideFormat';

const MAX_AXIS_STEP_COUNT = 4;
const MIN_AXIS_STEP_COUNT = 2;

export interface DistanceBar {
  distanceKm: number;
  /** Null for a bar between two labelled ones. */
  axisLabel: string | null;
  /** Such as `Tuesday 5 Jan · 8.1 km`. */
  description: string;
}

interface BucketFormat {
  axisOptions: Intl.DateTimeFormatOptions;
  descriptionOptions: Intl.DateTimeFormatOptions;
  /** The number of bars from one axis label to the next. */
  labelStride: number;
}

const BUCKET_FORMAT_BY_PERIOD: Record<StatisticsPeriod, BucketFormat> = {
  day: {
    axisOptions: { hour: 'numeric' },
    descriptionOptions: { hour: 'numeric', minute: '2-digit' },
    labelStride: 6,
  },
  week: {
    axisOptions: { weekday: 'short' },
    descriptionOptions: { weekday: 'long', day: 'numeric', month: 'short' },
    labelStride: 1,
  },
  month: {
    axisOptions: { day: 'numeric' },
    descriptionOptions: { weekday: 'long', day: 'numeric', month: 'short' },
    labelStride: 7,
  },
  year: {
    axisOptions: { month: 'short' },
    descriptionOptions: { month: 'long' },
    labelStride: 2,
  },
};

export function createDistanceBars(
  buckets: Statistics['buckets'],
  period: StatisticsPeriod,
  timeZone: string
): DistanceBar[] {
  const { axisOptions, descriptionOptions, labelStride } =
    BUCKET_FORMAT_BY_PERIOD[period];
  const axisFormatter = new Intl.DateTimeFormat(undefined, {
    ...axisOptions,
    timeZone,
  });
  const descriptionFormatter = new Intl.DateTimeFormat(undefined, {
    ...descriptionOptions,
    timeZone,
  });
  return buckets.map(({ start, distanceKm }, index) => {
    const startMs = Date.parse(start);
    return {
      distanceKm,
      axisLabel:
        index % labelStride === 0 ? axisFormatter.format(startMs) : null,
      description: `${descriptionFormatter.format(startMs)} · ${formatKilometres(distanceKm)}`,
    };
  });
}

/** Returns an axis from 0 to at least `largestValue`, in whole steps of 1, 2 or 5 times a power of 10. */
export function createValueAxis(largestValue: number): ValueAxis {
  const minimumStep = Math.max(1, largestValue / MAX_AXIS_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
  const stepCount = Math.max(
    MIN_AXIS_STEP_COUNT,
    Math.ceil(largestValue / step)
  );
  return {
    maxValue: step * stepCount,
    labels: Array.from({ length: stepCount + 1 }, (_, index) =>
      formatNumber(index * step)
    ),
  };
}

export function getLargestDistanceKm(bars: DistanceBar[]): number {
  return Math.max(0, ...bars.map(bar => bar.distanceKm));
}

export function describeHighestBar(bars: DistanceBar[]): string {
  const largestDistanceKm = getLargestDistanceKm(bars);
  const highestBar = bars.find(bar => bar.distanceKm === largestDistanceKm);
  return highestBar && largestDistanceKm > 0
    ? `Furthest: ${highestBar.description}`
    : 'No rides in this period. Try another one.';
}
