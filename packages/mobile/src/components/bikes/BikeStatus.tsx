// The selected bike's name, when it was last seen, its battery and its tracker's state.

import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { formatBikeStatus } from '../../helpers/bikeStatus';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { BatteryBadge } from './BatteryBadge';
import { BikeTitle } from './BikeTitle';

export function BikeStatus(): ReactElement {
  const { colors } = useAppTheme();
  const { data, isPending } = useLatestPosition(useSelectedBike().id);
  const nowMs = useCurrentTimeMs();
  const batteryPct = data?.position?.batteryPct ?? null;
  const fallbackText = isPending
    ? 'Finding your bike…'
    : "Couldn't load the location. We'll keep trying.";

  return (
    <View>
      <View style={styles.titleRow}>
        <BikeTitle />
        <View>
          {batteryPct !== null && <BatteryBadge batteryPct={batteryPct} />}
        </View>
      </View>
      <View style={styles.statusRow}>
        {isPending && <ActivityIndicator color={colors.textSecondary} />}
        <AppText color="textSecondary" style={styles.statusText}>
          {data ? formatBikeStatus(data.position, nowMs) : fallbackText}
        </AppText>
        {data?.trackerOnline === false && (
          <Badge icon={SatelliteDish} tone="warning" text="Tracker offline" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  statusText: { flexShrink: 1 },
});
