// The bottom sheet over a full-screen map. Its child is one of the library's scrollable components.

import BottomSheet from '@gorhom/bottom-sheet';
import { useHeaderHeight } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

export type MapSheetMethods = Pick<BottomSheet, 'collapse' | 'expand'>;

interface MapSheetProps {
  ref?: Ref<MapSheetMethods>;
  /** The visible height at rest, including SHEET_HANDLE_HEIGHT. Pulled up, the sheet fits its content. */
  collapsedHeight: number;
  /** Makes the sheet fill the screen when pulled up, for content whose height keeps changing. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function MapSheet({
  ref,
  collapsedHeight,
  isFullHeight = false,
  children,
}: MapSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasHeader = useHeaderHeight() > 0;
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => (isFullHeight ? [collapsedHeight, '100%'] : [collapsedHeight]),
    [collapsedHeight, isFullHeight]
  );

  useImperativeHandle(ref, () => ({
    collapse: () => sheetRef.current?.collapse(),
    expand: () => sheetRef.current?.expand(),
  }));

  function handleSnapIndexChange(index: number): void {
    setIsExpanded(index > 0);
    // The keyboard would cover a collapsed sheet.
    if (index === 0 && isExpanded) {
      Keyboard.dismiss();
    }
  }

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
      // The defaults group the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animateOnMount={false}
      snapPoints={snapPoints}
      enableDynamicSizing={!isFullHeight}
      topInset={(hasHeader ? 0 : insets.top) + spacing.sm}
      onChange={handleSnapIndexChange}
      handleComponent={renderHandle}
      backgroundComponent={SheetBackground}
    >
      {children}
    </BottomSheet>
  );
}
