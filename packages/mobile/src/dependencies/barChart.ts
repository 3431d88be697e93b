export interface BarChartProps {
  bars: { value: number; label: string }[];
}
