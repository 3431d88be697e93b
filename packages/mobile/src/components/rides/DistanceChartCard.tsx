// The distance chart, under the figure of its selected or highest bar.

import type { Statistics, StatisticsPeriod } from '@spokewatch/shared';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  createDistanceBars,
  describeHighestBar,
  type DistanceBar,
} from '../../helpers/distanceChart';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { DistanceChart } from './DistanceChart';

const TITLE_BY_PERIOD: Record<StatisticsPeriod, string> = {
  day: 'Distance by hour',
  week: 'Distance by day',
  month: 'Distance by day',
  year: 'Distance by month',
};

interface DistanceChartCardProps {
  buckets: Statistics['buckets'];
  period: StatisticsPeriod;
  timeZone: string;
}

export function DistanceChartCard({
  buckets,
  period,
  timeZone,
}: DistanceChartCardProps): ReactElement {
  const bars = useMemo(
    () => createDistanceBars(buckets, period, timeZone),
    [buckets, period, timeZone]
  );
  const [lastSelectedBar, setLastSelectedBar] = useState<DistanceBar>();
  // New `bars` clear the selection.
  const selectedBar = bars.find(bar => bar === lastSelectedBar);
  const title = TITLE_BY_PERIOD[period];
  const caption = selectedBar?.description ?? describeHighestBar(bars);

  return (
    <Card>
      <View>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <DistanceChart
        label={title}
        valueText={caption}
        bars={bars}
        selectedBar={selectedBar}
        onSelectBar={setLastSelectedBar}
      />
    </Card>
  );
}
