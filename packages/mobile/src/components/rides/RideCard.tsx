// A ride's date and main figures. Pressing it opens the ride.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@spokewatch/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Leaf from 'lucide-react-native/icons/leaf';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatCo2,
  formatKilometres,
  formatRideDate,
  formatRideDuration,
  formatRideTimes,
} from '../../helpers/rideFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { Touchable } from '../base/Touchable';

interface RideCardProps {
  ride: Ride;
  bikeName?: string;
}

export const RideCard = memo(function RideCard({
  ride,
  bikeName,
}: RideCardProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const date = formatRideDate(ride);
  const subtitle = [formatRideTimes(ride), bikeName]
    .filter(Boolean)
    .join(' · ');
  const distance = formatKilometres(ride.distanceKm);
  const duration = formatRideDuration(ride);
  const savedCo2 = `${formatCo2(ride.co2Kg)} CO₂ saved`;

  return (
    <Touchable
      aria-label={`Ride on ${date}, ${subtitle}, ${distance}, ${duration}, ${savedCo2}`}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    >
      <Card>
        <View>
          <View style={styles.header}>
            <AppText variant="heading">{date}</AppText>
            <AppText variant="title">{distance}</AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <View aria-hidden style={styles.footer}>
          <View style={styles.badges}>
            <Badge icon={Timer} text={duration} />
            <Badge icon={Leaf} tone="accent" text={savedCo2} />
          </View>
          {!isLargeText && <AppIcon icon={ChevronRight} color="outline" />}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
