// Draws the bar chart with the geometry that the phone's library uses.

import type { ReactElement } from 'react';
import { useAppTheme } from '../../../src/context/AppThemeContext';
import {
  type BarChartProps,
  CHART_AXIS_WIDTH,
  CHART_PLOT_HEIGHT,
  CHART_TOP_INSET,
} from '../../../src/dependencies/barChart';
import { typography } from '../../../src/theme/tokens';

const BASELINE_Y = CHART_TOP_INSET + CHART_PLOT_HEIGHT;

export function PreviewBarChart({
  bars,
  valueAxis,
  plotWidth,
  barWidth,
  barRadius,
}: BarChartProps): ReactElement {
  const { colors } = useAppTheme();
  const columnWidth = plotWidth / bars.length;
  const stepHeight = CHART_PLOT_HEIGHT / (valueAxis.labels.length - 1);
  return (
    <svg
      width={CHART_AXIS_WIDTH + plotWidth}
      height={BASELINE_Y}
      overflow="visible"
    >
      {valueAxis.labels.map((label, index) => (
        <g
          key={label}
          transform={`translate(0 ${BASELINE_Y - index * stepHeight})`}
        >
          <text
            x={CHART_AXIS_WIDTH / 2}
            textAnchor="middle"
            dominantBaseline="central"
            fontFamily={typography.label.fontFamily}
            fontSize={typography.label.fontSize}
            fill={colors.textSecondary}
          >
            {label}
          </text>
          <rect
            x={CHART_AXIS_WIDTH}
            width={plotWidth}
            height={1}
            fill={index === 0 ? colors.outline : colors.separator}
          />
        </g>
      ))}
      {bars.map(({ value, color }, index) => {
        const height = (value / valueAxis.maxValue) * CHART_PLOT_HEIGHT;
        return (
          <rect
            key={index}
            x={CHART_AXIS_WIDTH + (index + 0.5) * columnWidth - barWidth / 2}
            y={BASELINE_Y - height}
            width={barWidth}
            height={height}
            fill={color}
            style={{
              clipPath: `inset(0 round ${barRadius}px ${barRadius}px 0 0)`,
            }}
          />
        );
      })}
    </svg>
  );
}
