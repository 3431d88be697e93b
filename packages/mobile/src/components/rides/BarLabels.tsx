// The labels under a BarChart. The chart library truncates its own to the width of one column.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART_AXIS_WIDTH } from '../../dependencies/barChart';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';

interface BarLabelsProps {
  /** One for each bar. Null leaves the bar without a label. */
  labels: (string | null)[];
}

export function BarLabels({ labels }: BarLabelsProps): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <View key={index} style={styles.column}>
          {label !== null && (
            <View style={styles.label}>
              <AppText
                variant="label"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginLeft: CHART_AXIS_WIDTH,
  },
  column: { flex: 1, alignItems: 'center' },
  // Overflows its column equally on both sides.
  label: { width: 64 },
});
