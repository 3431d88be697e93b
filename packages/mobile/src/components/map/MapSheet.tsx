// The bottom sheet over a full-screen map. Its child is one of the library's scrollable components.

import BottomSheet from '@gorhom/bottom-sheet';
import { useHeaderHeight } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../context/AppThemeContext';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import { SheetHandle } from './SheetHandle';

interface MapSheetProps {
  /** The visible height at rest, including SHEET_HANDLE_HEIGHT. Pulled up, the sheet fits its content. */
  collapsedHeight: number;
  children: ReactNode;
}

export function MapSheet({
  collapsedHeight,
  children,
}: MapSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasHeader = useHeaderHeight() > 0;
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight], [collapsedHeight]);

  const renderHandle = useCallback(
    () => (
      <SheetHandle
        isExpanded={isExpanded}
        onPress={() =>
          isExpanded ? sheetRef.current?.collapse() : sheetRef.current?.expand()
        }
      />
    ),
    [isExpanded]
  );

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          sheetRef.current?.collapse();
          return true;
        }
      );
      return () => subscription.remove();
    }, [isExpanded])
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      animateOnMount={false}
      snapPoints={snapPoints}
      topInset={(hasHeader ? 0 : insets.top) + spacing.sm}
      onChange={index => setIsExpanded(index > 0)}
      handleComponent={renderHandle}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background },
      ]}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.xl, boxShadow: FLOATING_SHADOW },
});
