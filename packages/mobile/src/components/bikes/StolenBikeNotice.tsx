// States plainly that the selected bike is reported stolen. Renders nothing otherwise.

import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { Notice } from '../base/Notice';

export function StolenBikeNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useSelectedBike().state !== 'stolen') {
    return null;
  }
  return (
    <Notice
      icon={Siren}
      tone="danger"
      message="Reported stolen. Don't go after it yourself."
      action={{
        label: 'View case',
        onPress: () => navigation.navigate('ReportStolen'),
      }}
    />
  );
}
