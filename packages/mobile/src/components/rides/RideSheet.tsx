// A ride's figures. Pulled up, the sheet also shows its times and the delete button.

import { type Ride, SECOND_MS } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatCalories,
  formatCo2,
  formatKilometres,
  formatRideDate,
  formatRideDuration,
  formatRideSpeed,
  formatRideTimes,
} from '../../helpers/rideFormat';
import { formatDateTime, formatDuration } from '../../helpers/timeFormat';
import type { SheetLayout } from '../../hooks/useSheetLayout';
import { AppText } from '../base/AppText';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { SummarySheet } from '../map/SummarySheet';
import { DeleteRideButton } from './DeleteRideButton';
import { MetricTiles } from './MetricTiles';

interface RideSheetProps {
  ride: Ride;
  layout: SheetLayout;
}

export function RideSheet({ ride, layout }: RideSheetProps): ReactElement {
  const summary = (
    <>
      <View>
        <AppText variant="title" role="heading">
          {formatRideDate(ride)}
        </AppText>
        <AppText color="textSecondary">{formatRideTimes(ride)}</AppText>
      </View>
      <MetricTiles
        metrics={[
          { label: 'Distance', value: formatKilometres(ride.distanceKm) },
          { label: 'Duration', value: formatRideDuration(ride) },
          { label: 'CO₂ saved', value: formatCo2(ride.co2Kg) },
          { label: 'Average speed', value: formatRideSpeed(ride.avgKmh) },
          { label: 'Max speed', value: formatRideSpeed(ride.maxKmh) },
          { label: 'Calories', value: formatCalories(ride.kcal) },
        ]}
      />
    </>
  );
  return (
    <SummarySheet layout={layout} summary={summary}>
      <RowGroup>
        <ListRow title="Start" value={formatDateTime(ride.start)} />
        <ListRow title="End" value={formatDateTime(ride.end)} />
        <ListRow
          title="Moving time"
          value={formatDuration(ride.movingDurationSeconds * SECOND_MS)}
        />
        <ListRow title="Bike" value={ride.bikeNickname} />
      </RowGroup>
      <DeleteRideButton rideId={ride.id} />
    </SummarySheet>
  );
}
