/** The width of the value axis, left of the plot. */
export const CHART_AXIS_WIDTH = 36;
/** The space above the plot, for the upper half of the highest axis label. */
export const CHART_TOP_INSET = 10;
export const CHART_PLOT_HEIGHT = 150;

export interface ValueAxis {
  maxValue: number;
  /** For evenly spaced grid lines, from 0 to `maxValue`. At least two. */
  labels: string[];
}

/** Bars with a value axis and grid lines. The caller adds the bars' labels, touch handling and accessibility. */
export interface BarChartProps {
  bars: { value: number; color: string }[];
  valueAxis: ValueAxis;
  /** Divided into equal columns, each with one bar in its centre. */
  plotWidth: number;
  barWidth: number;
  barRadius: number;
}
