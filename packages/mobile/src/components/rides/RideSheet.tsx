// A ride's figures. Pulled up, the sheet also shows its times and the delete button.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type Ride, SECOND_MS } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { MapSheet } from '../map/MapSheet';
import { DeleteRideButton } from './DeleteRideButton';
import { MetricTiles } from './MetricTiles';

interface RideSheetProps {
  ride: Ride;
  collapsedHeight: number;
  onSummaryLayout(event: LayoutChangeEvent): void;
}

export function RideSheet({
  ride,
  collapsedHeight,
  onSummaryLayout,
}: RideSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <BottomSheetScrollView
        contentContainerStyle={[
          styles.content,
          {
            // Keeps the details out of the collapsed sheet's bottom inset.
            gap: Math.max(insets.bottom, spacing.lg),
            paddingBottom: insets.bottom + spacing.lg,
          },
        ]}
      >
        <View onLayout={onSummaryLayout} style={styles.column}>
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
        </View>
        <View style={styles.column}>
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
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  column: { gap: spacing.lg },
});
