// The totals and the distance chart of a day, week, month or year.

import type { StatisticsPeriod } from '@spokewatch/shared';
import { type ReactElement, useState } from 'react';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import {
  type Segment,
  SegmentedControl,
} from '../../components/base/SegmentedControl';
import { BikeFilter } from '../../components/rides/BikeFilter';
import { DistanceChartCard } from '../../components/rides/DistanceChartCard';
import { MetricTiles } from '../../components/rides/MetricTiles';
import { PeriodCard } from '../../components/rides/PeriodCard';
import {
  formatCalories,
  formatCo2,
  formatRideSpeed,
} from '../../helpers/rideFormat';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useStatistics } from '../../hooks/useStatistics';

const PERIOD_SEGMENTS: Segment<StatisticsPeriod>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function StatisticsScreen(): ReactElement {
  const [bikeId, setBikeId] = useState<string>();
  const selection = usePeriodSelection();
  const { period, date, timeZone } = selection;
  const statisticsQuery = useStatistics({ period, date, timeZone, bikeId });
  const statistics = statisticsQuery.data;

  return (
    <ScrollScreen onRefresh={statisticsQuery.refetch}>
      <BikeFilter bikeId={bikeId} onBikeIdChange={setBikeId} />
      <SegmentedControl
        label="Period"
        segments={PERIOD_SEGMENTS}
        value={period}
        onValueChange={selection.selectPeriod}
      />
      <PeriodCard selection={selection} totals={statistics?.totals} />
      {statistics ? (
        <>
          <MetricTiles
            metrics={[
              {
                label: 'Calories',
                value: formatCalories(statistics.totals.kcal),
              },
              { label: 'CO₂ saved', value: formatCo2(statistics.totals.co2Kg) },
              {
                label: 'Average speed',
                value: formatRideSpeed(statistics.totals.avgKmh),
              },
            ]}
          />
          <DistanceChartCard
            buckets={statistics.buckets}
            period={period}
            timeZone={timeZone}
          />
        </>
      ) : (
        <QueryFallback query={statisticsQuery} subject="your statistics" />
      )}
    </ScrollScreen>
  );
}
