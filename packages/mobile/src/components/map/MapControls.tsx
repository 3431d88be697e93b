// The banner and round buttons that float over the home map.

import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { AlertsButton } from '../alerts/AlertsButton';
import { FloatingButton } from '../base/FloatingButton';
import { OfflineBanner } from '../base/OfflineBanner';
import { RecenterButton } from './RecenterButton';

interface MapControlsProps {
  sheetHeight: number;
  onRecenter(): void;
}

export function MapControls({
  sheetHeight,
  onRecenter,
}: MapControlsProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top, bottom: sheetHeight }]}>
      <View style={styles.topRow}>
        <View style={styles.banner}>
          <OfflineBanner isFloating />
        </View>
        <AlertsButton />
        <FloatingButton
          icon={UserRound}
          label="Profile"
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
      <RecenterButton onPress={onRecenter} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  topRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: { flex: 1, pointerEvents: 'box-none' },
});
