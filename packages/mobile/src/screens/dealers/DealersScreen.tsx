// Dealers on a map, under a sheet that lists them.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { DealerMap } from '../../components/dealers/DealerMap';
import { DealerSheet } from '../../components/dealers/DealerSheet';
import { useDealerSearch } from '../../hooks/useDealerSearch';

const SHEET_WINDOW_FRACTION = 0.5;

export function DealersScreen(): ReactElement {
  const search = useDealerSearch();
  const sheetHeight = Math.round(
    useWindowDimensions().height * SHEET_WINDOW_FRACTION
  );

  return (
    <>
      <OfflineBanner />
      <View style={styles.content}>
        <DealerMap search={search} sheetHeight={sheetHeight} />
        <DealerSheet search={search} collapsedHeight={sheetHeight} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
