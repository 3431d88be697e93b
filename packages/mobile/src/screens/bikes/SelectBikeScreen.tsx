// Chooses the bike that the rest of the app shows.

import BikeIcon from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useBikes } from '../../hooks/useBikes';
import { usePreference } from '../../hooks/usePreference';
import type { RootScreenProps } from '../../navigation/types';

export function SelectBikeScreen({
  navigation,
}: RootScreenProps<'SelectBike'>): ReactElement {
  const { data: bikes = [], refetch } = useBikes();
  const selectedBike = useSelectedBike();
  const [, setSelectedBikeId] = usePreference('selectedBikeId');

  function selectBike(bikeId: string): void {
    setSelectedBikeId(bikeId);
    navigation.goBack();
  }

  return (
    <ScrollScreen onRefresh={refetch}>
      {bikes.map(bike => (
        <ChoiceCard
          key={bike.id}
          icon={BikeIcon}
          title={bike.nickname}
          description={
            bike.state === 'stolen' ? 'Reported stolen' : bike.frameNumber
          }
          isSelected={bike.id === selectedBike.id}
          onSelect={() => selectBike(bike.id)}
        />
      ))}
      <Button
        label="Pair another bike"
        icon={Plus}
        variant="plain"
        onPress={() => navigation.navigate('PairBike')}
      />
    </ScrollScreen>
  );
}
