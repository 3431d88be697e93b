// What else the owner should do after choosing a type of assistance.

import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import type { AssistanceKind } from '../../helpers/cases';
import { Notice } from '../base/Notice';
import { EmergencyCallCard } from './EmergencyCallCard';

interface AssistanceKindAdviceProps {
  kind: AssistanceKind | null;
}

export function AssistanceKindAdvice({
  kind,
}: AssistanceKindAdviceProps): ReactElement | null {
  const navigation = useNavigation();
  const bike = useSelectedBike();

  if (kind === 'accident') {
    return (
      <EmergencyCallCard message="If anyone is hurt, call the emergency services first." />
    );
  }
  if (kind === 'theft_assist' && bike.state !== 'stolen') {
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
  return null;
}
