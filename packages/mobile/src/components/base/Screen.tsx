// The frame of a screen: its background, the offline banner, and clearance for the keyboard.

import { useHeaderHeight } from '@react-navigation/elements';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../context/AppThemeContext';
import { OfflineBanner } from './OfflineBanner';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  // A header already includes the top inset.
  const paddingTop = headerHeight === 0 ? insets.top : 0;

  // An edge-to-edge Android window is not resized for the keyboard. On iOS the scroll view adjusts its own insets.
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop },
      ]}
    >
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
