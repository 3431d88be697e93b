// Labelled bars of which one can be selected. A bar is narrower than a thumb,
// so the whole chart is one control, which a screen reader adjusts bar by bar.

import { type ReactElement, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useAppTheme } from '../../context/AppThemeContext';
import {
  CHART_AXIS_WIDTH,
  CHART_PLOT_HEIGHT,
  CHART_TOP_INSET,
} from '../../dependencies/barChart';
import {
  createValueAxis,
  type DistanceBar,
  getLargestDistanceKm,
} from '../../helpers/distanceChart';
import { BarLabels } from './BarLabels';

const BAR_WIDTH_FRACTION = 0.62;
const BAR_RADIUS_FRACTION = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DistanceChartProps {
  label: string;
  /** What a screen reader speaks as the chart's current value. */
  valueText: string;
  bars: DistanceBar[];
  selectedBar: DistanceBar | undefined;
  onSelectBar(bar: DistanceBar | undefined): void;
}

export function DistanceChart({
  label,
  valueText,
  bars,
  selectedBar,
  onSelectBar,
}: DistanceChartProps): ReactElement {
  const { BarChart } = useAppDependencies();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(0, width - CHART_AXIS_WIDTH);
  const columnWidth = plotWidth / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;

  function togglePressedBar({ nativeEvent }: GestureResponderEvent): void {
    const bar =
      bars[
        Math.floor((nativeEvent.locationX - CHART_AXIS_WIDTH) / columnWidth)
      ];
    onSelectBar(bar === selectedBar ? undefined : bar);
  }

  function selectAdjacentBar({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = selectedBar ? bars.indexOf(selectedBar) + step : 0;
    onSelectBar(bars[index] ?? selectedBar);
  }

  return (
    <Pressable
      // role="slider" does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentBar}
      onPress={togglePressedBar}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.drawing}>
        <View style={styles.plot}>
          {plotWidth > 0 && (
            <BarChart
              bars={bars.map(bar => ({
                value: bar.distanceKm,
                color:
                  selectedBar && bar !== selectedBar
                    ? colors.outline
                    : colors.accent,
              }))}
              valueAxis={createValueAxis(getLargestDistanceKm(bars))}
              plotWidth={plotWidth}
              barWidth={barWidth}
              barRadius={barWidth * BAR_RADIUS_FRACTION}
            />
          )}
        </View>
        <BarLabels labels={bars.map(bar => bar.axisLabel)} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // locationX is relative to the touched view, which must be the Pressable.
  drawing: { pointerEvents: 'none' },
  plot: { height: CHART_TOP_INSET + CHART_PLOT_HEIGHT },
});
