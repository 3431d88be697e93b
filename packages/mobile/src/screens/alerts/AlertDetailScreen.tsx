// An alert's location on the map, above what happened and what the owner can do next.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AlertBikeActions } from '../../components/alerts/AlertBikeActions';
import { AlertMap } from '../../components/alerts/AlertMap';
import { AlertSummary } from '../../components/alerts/AlertSummary';
import { Screen } from '../../components/base/Screen';
import { GeofenceOutlines } from '../../components/geofences/GeofenceOutlines';
import { useMarkAlertRead } from '../../hooks/useAlerts';
import { useBikes } from '../../hooks/useBikes';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

export function AlertDetailScreen({
  route,
}: RootScreenProps<'AlertDetail'>): ReactElement {
  const { alert } = route.params;
  const contentStyle = useScrollContentStyle(spacing.md);
  // Undefined once the bike is unpaired.
  const bike = useBikes().data?.find(({ id }) => id === alert.event.bikeId);
  useMarkAlertRead(alert);

  return (
    <Screen>
      <View style={styles.map}>
        <AlertMap event={alert.event}>
          {bike && <GeofenceOutlines bikeId={bike.id} />}
        </AlertMap>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={contentStyle}
      >
        <AlertSummary alert={alert} />
        {bike && <AlertBikeActions bike={bike} event={alert.event} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  panel: { flexGrow: 0, maxHeight: '65%' },
});
