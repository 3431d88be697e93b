// Says why the dealers are not sorted by distance, and offers the remedy.

import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { Notice } from '../base/Notice';

interface DealerLocationNoticeProps {
  isDenied: boolean;
  onRetry(): void;
}

export function DealerLocationNotice({
  isDenied,
  onRetry,
}: DealerLocationNoticeProps): ReactElement {
  const { systemUi } = useAppDependencies();
  return isDenied ? (
    <Notice
      icon={LocateOff}
      message="Allow location to see the nearest first."
      action={{ label: 'Open settings', onPress: systemUi.openSettings }}
    />
  ) : (
    <Notice
      icon={LocateOff}
      message="We couldn't find your location."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
