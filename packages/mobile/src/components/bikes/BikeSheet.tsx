// The home map's sheet.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { MovementAlertControls } from '../alerts/MovementAlertControls';
import { MapSheet } from '../map/MapSheet';
import { LastRideCard } from '../rides/LastRideCard';
import { BikeActions } from './BikeActions';
import { BikeMenu } from './BikeMenu';
import { BikeStatus } from './BikeStatus';
import { StolenBikeNotice } from './StolenBikeNotice';

interface BikeSheetProps {
  collapsedHeight: number;
  onSummaryLayout(event: LayoutChangeEvent): void;
}

export function BikeSheet({
  collapsedHeight,
  onSummaryLayout,
}: BikeSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <BottomSheetScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View onLayout={onSummaryLayout} style={styles.column}>
          <BikeStatus />
          <StolenBikeNotice />
          <BikeActions />
        </View>
        <View style={styles.column}>
          <MovementAlertControls />
          <LastRideCard />
          <BikeMenu />
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingHorizontal: spacing.lg },
  column: { gap: spacing.lg },
});
