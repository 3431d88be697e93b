// The bar chart on a phone, drawn by react-native-gifted-charts.

import type { ReactElement } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useAppTheme } from '../context/AppThemeContext';
import {
  type BarChartProps,
  CHART_AXIS_WIDTH,
  CHART_PLOT_HEIGHT,
  CHART_TOP_INSET,
} from '../dependencies/barChart';
import { typography } from '../theme/tokens';

export function BarChart({
  bars,
  valueAxis,
  plotWidth,
  barWidth,
  barRadius,
}: BarChartProps): ReactElement {
  const { colors } = useAppTheme();
  const barSpacing = plotWidth / bars.length - barWidth;
  return (
    <GiftedBarChart
      data={bars.map(({ value, color }) => ({ value, frontColor: color }))}
      width={plotWidth}
      height={CHART_PLOT_HEIGHT}
      barWidth={barWidth}
      barBorderTopLeftRadius={barRadius}
      barBorderTopRightRadius={barRadius}
      spacing={barSpacing}
      initialSpacing={barSpacing / 2}
      // The library extends the grid lines beyond `width` by this value.
      endSpacing={0}
      maxValue={valueAxis.maxValue}
      noOfSections={valueAxis.labels.length - 1}
      yAxisLabelTexts={valueAxis.labels}
      yAxisLabelWidth={CHART_AXIS_WIDTH}
      yAxisExtraHeight={CHART_TOP_INSET}
      yAxisThickness={0}
      yAxisTextStyle={{ ...typography.label, color: colors.textSecondary }}
      // The axis has a fixed width, and the library clips a label that exceeds it.
      allowFontScaling={false}
      xAxisColor={colors.outline}
      rulesColor={colors.separator}
      rulesType="solid"
      disablePress
      disableScroll
    />
  );
}
