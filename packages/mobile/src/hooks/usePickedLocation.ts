import { useNavigation, useRoute } from '@react-navigation/native';
import type { Coordinates } from '@spokewatch/shared';
import type { RootScreenProps } from '../navigation/types';

type CaseScreenProps = RootScreenProps<'ReportStolen' | 'Assistance'>;

interface PickedLocation {
  pickedLocation: Coordinates | undefined;
  openLocationPicker(initialLocation: Coordinates | undefined): void;
  clearPickedLocation(): void;
}

/** PickLocationScreen returns its result in the params of the calling screen. */
export function usePickedLocation(): PickedLocation {
  const navigation = useNavigation<CaseScreenProps['navigation']>();
  const route = useRoute<CaseScreenProps['route']>();
  return {
    pickedLocation: route.params?.pickedLocation,
    openLocationPicker: initialLocation =>
      navigation.navigate('PickLocation', {
        returnTo: route.name,
        initialLocation,
      }),
    clearPickedLocation: () =>
      navigation.setParams({ pickedLocation: undefined }),
  };
}
