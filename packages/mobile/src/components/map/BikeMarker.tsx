// The bike on a map. A stale fix is grey and shows its age.

import { type Bike, type Position, STALE_FIX_AGE_MS } from '@spokewatch/shared';
import BikeIcon from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatAge } from '../../helpers/timeFormat';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { MarkerSymbol } from './MarkerSymbol';

interface BikeMarkerProps {
  bike: Bike;
  position: Position;
}

export function BikeMarker({ bike, position }: BikeMarkerProps): ReactElement {
  const { MapMarker } = useAppDependencies().map;
  const { colors } = useAppTheme();
  const ageMs = useCurrentTimeMs() - Date.parse(position.ts);
  const isStale = ageMs > STALE_FIX_AGE_MS;
  const liveColor = bike.state === 'stolen' ? 'danger' : 'accent';

  return (
    <MapMarker
      location={position}
      accessibilityLabel={`${bike.nickname} on the map, last seen ${formatAge(ageMs)}`}
    >
      <View style={styles.frame}>
        <MarkerSymbol icon={BikeIcon} color={isStale ? 'stale' : liveColor} />
        {isStale && (
          <View style={[styles.age, { backgroundColor: colors.stale }]}>
            <AppText
              variant="label"
              color="onAccent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {formatAge(ageMs)}
            </AppText>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  // Android draws a marker into a bitmap of this size, so the frame includes the age and centres the symbol.
  frame: {
    width: 150,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
  },
  age: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
});
