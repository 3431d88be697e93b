// Returns the map to the bike. Hidden until the bike has a position.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { FloatingButton } from '../base/FloatingButton';

interface RecenterButtonProps {
  onPress(): void;
}

export function RecenterButton({
  onPress,
}: RecenterButtonProps): ReactElement | null {
  const position = useLatestPosition(useSelectedBike().id).data?.position;
  return position ? (
    <FloatingButton
      icon={LocateFixed}
      label="Centre on bike"
      onPress={onPress}
    />
  ) : null;
}
