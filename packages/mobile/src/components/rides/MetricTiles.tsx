// Small cards with one figure each, three to a row. They wrap sooner at large text sizes.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';

const TILE_WIDTH_PERCENT = 28;

interface MetricTilesProps {
  metrics: { label: string; value: string }[];
}

export function MetricTiles({ metrics }: MetricTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const widthPercent = Math.min(
    100,
    TILE_WIDTH_PERCENT * Math.max(1, fontScale)
  );
  return (
    <View style={styles.grid}>
      {metrics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          isPadded={false}
          style={[styles.tile, { flexBasis: `${widthPercent}%` }]}
        >
          <AppText variant="heading" isCentered>
            {value}
          </AppText>
          <AppText variant="label" color="textSecondary" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
