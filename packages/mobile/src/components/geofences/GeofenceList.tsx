// The selected bike's geofences, or the empty state, with the button that adds one.

import { useNavigation } from '@react-navigation/native';
import type { Geofence } from '@spokewatch/shared';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { StateMessage } from '../base/StateMessage';
import { GeofenceCard } from './GeofenceCard';

interface GeofenceListProps {
  geofences: Geofence[];
}

export function GeofenceList({ geofences }: GeofenceListProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const bike = useSelectedBike();
  const { toggles } = useAlertSettings(bike.id);
  const addButton = (
    <Button
      label="Add area"
      icon={Plus}
      isDisabled={isOffline}
      onPress={() => navigation.navigate('GeofenceEditor', {})}
    />
  );

  if (geofences.length === 0) {
    return (
      <StateMessage
        icon={Radar}
        title="No areas yet – add one"
        message={`Get an alert when ${bike.nickname} arrives at or leaves a place, such as home or work.`}
      >
        {addButton}
      </StateMessage>
    );
  }
  return (
    <>
      {toggles?.geofence === false ? (
        <Notice
          icon={BellOff}
          tone="warning"
          message={`Geofence alerts are off for ${bike.nickname}, so these areas won't alert you.`}
          action={{
            label: 'Go to Alerts',
            onPress: () => navigation.navigate('Alerts'),
          }}
        />
      ) : (
        <AppText color="textSecondary">{`Get an alert when ${bike.nickname} arrives at or leaves these areas.`}</AppText>
      )}
      {geofences.map(geofence => (
        <GeofenceCard
          key={geofence.id}
          geofence={geofence}
          onPress={() => navigation.navigate('GeofenceEditor', { geofence })}
        />
      ))}
      {addButton}
    </>
  );
}
