// Explains that assistance after a theft starts no search. Renders nothing once the bike is reported.

import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { Notice } from '../base/Notice';

export function ReportStolenNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useSelectedBike().state === 'stolen') {
    return null;
  }
  return (
    <Notice
      icon={Siren}
      message="This request gets you home. To start the search for your bike, report it too."
      action={{
        label: 'Report stolen',
        onPress: () => navigation.navigate('ReportStolen'),
      }}
    />
  );
}
