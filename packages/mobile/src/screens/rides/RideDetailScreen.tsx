// One ride: its route on a map, under a sheet with its figures.

import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Screen } from '../../components/base/Screen';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { StateMessage } from '../../components/base/StateMessage';
import { RideMap } from '../../components/rides/RideMap';
import { RideSheet } from '../../components/rides/RideSheet';
import { useSheetLayout } from '../../hooks/useSheetLayout';
import { useRide } from '../../hooks/useRides';
import type { RootScreenProps } from '../../navigation/types';

const ESTIMATED_SUMMARY_HEIGHT = 208;

export function RideDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RideDetail'>): ReactElement {
  const { ride, detailQuery } = useRide(route.params.rideId);
  const sheetLayout = useSheetLayout(ESTIMATED_SUMMARY_HEIGHT);

  if (detailQuery.data === null) {
    return (
      <ScrollScreen>
        <StateMessage
          icon={Route}
          tone="neutral"
          title="This ride is no longer here"
          message="It was deleted, or it turned out to be part of a longer ride."
        >
          <Button
            label="Go back"
            variant="secondary"
            onPress={navigation.goBack}
          />
        </StateMessage>
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <View style={styles.container}>
        {detailQuery.data ? (
          <RideMap
            encodedTrack={detailQuery.data.polyline}
            sheetHeight={sheetLayout.collapsedHeight}
          />
        ) : (
          <ScrollView
            contentContainerStyle={[
              styles.fallback,
              ride && { paddingBottom: sheetLayout.collapsedHeight },
            ]}
          >
            <QueryFallback query={detailQuery} subject="the route" />
          </ScrollView>
        )}
        {ride && <RideSheet ride={ride} layout={sheetLayout} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fallback: { flexGrow: 1 },
});
