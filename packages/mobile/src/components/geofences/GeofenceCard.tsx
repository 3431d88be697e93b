// One geofence in the list: its name, its size, and which of its alerts are on.

import type { Geofence } from '@spokewatch/shared';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../helpers/numberFormat';
import { spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { IconCircle } from '../base/IconCircle';
import { Touchable } from '../base/Touchable';

interface GeofenceCardProps {
  geofence: Geofence;
  onPress(): void;
}

export function GeofenceCard({
  geofence,
  onPress,
}: GeofenceCardProps): ReactElement {
  const { name, radiusM, notifyEnter, notifyExit, lastInside } = geofence;
  const description = `${formatDistance(radiusM)} radius${lastInside ? ' · Bike is here' : ''}`;
  const toggles = [
    {
      isEnabled: notifyEnter,
      text: notifyEnter ? 'Arrival on' : 'Arrival off',
    },
    { isEnabled: notifyExit, text: notifyExit ? 'Leaving on' : 'Leaving off' },
  ];

  return (
    <Touchable
      aria-label={[name, description, ...toggles.map(({ text }) => text)].join(
        ', '
      )}
      onPress={onPress}
    >
      <Card>
        <View style={styles.row}>
          <IconCircle
            icon={lastInside ? Bike : MapPin}
            tone={lastInside ? 'accent' : 'neutral'}
          />
          <View style={styles.text}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
          <AppIcon icon={ChevronRight} color="outline" />
        </View>
        <View aria-hidden style={styles.badges}>
          {toggles.map(({ isEnabled, text }) => (
            <Badge
              key={text}
              text={text}
              icon={isEnabled ? Bell : BellOff}
              tone={isEnabled ? 'accent' : 'neutral'}
            />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
