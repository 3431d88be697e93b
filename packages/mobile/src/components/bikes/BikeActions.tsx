// The four actions that the collapsed sheet shows.

import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Radar from 'lucide-react-native/icons/radar';
import Share2 from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme/tokens';
import { ActionTile } from './ActionTile';

export function BikeActions(): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isStolen = useSelectedBike().state === 'stolen';

  // The last two open offline too, for the police summary and the emergency number.
  return (
    <View style={styles.row}>
      <ActionTile
        icon={Share2}
        label="Share"
        isDisabled={isOffline}
        onPress={() => navigation.navigate('ShareLocation')}
      />
      <ActionTile
        icon={Radar}
        label="Geofences"
        onPress={() => navigation.navigate('Geofences')}
      />
      <ActionTile
        icon={Siren}
        tone="danger"
        label={isStolen ? 'Theft case' : 'Report stolen'}
        onPress={() => navigation.navigate('ReportStolen')}
      />
      <ActionTile
        icon={LifeBuoy}
        label="Assistance"
        onPress={() => navigation.navigate('Assistance')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginHorizontal: -spacing.sm,
  },
});
