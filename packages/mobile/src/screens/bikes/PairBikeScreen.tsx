// Pairs another bike, or the one whose QR code opened the app.

import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { PairBikeForm } from '../../components/bikes/PairBikeForm';
import type { RootScreenProps } from '../../navigation/types';

export function PairBikeScreen({
  route,
}: RootScreenProps<'PairBike'>): ReactElement {
  return (
    <ScrollScreen>
      <AppText color="textSecondary">
        Scan the QR code that came with your bike, or type its two codes.
      </AppText>
      <PairBikeForm
        frameNumber={route.params?.frameNumber}
        trackerCode={route.params?.trackerCode}
      />
    </ScrollScreen>
  );
}
