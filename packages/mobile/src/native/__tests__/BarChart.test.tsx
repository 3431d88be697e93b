import { render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { CHART_PLOT_HEIGHT } from '../../dependencies/barChart';
import { createValueAxis } from '../../helpers/distanceChart';
import { lightColors } from '../../theme/colors';
import { BarChart } from '../BarChart';

jest.mock('../../context/AppThemeContext', () => ({
  useAppTheme: () => ({
    colors: jest.requireActual('../../theme/colors').lightColors,
  }),
}));

// What remains of a 360-point screen after its margins, the card's padding and the axis.
const PLOT_WIDTH = 260;

function renderChart(values) {
  render(
    <BarChart
      bars={values.map(value => ({ value, color: lightColors.accent }))}
      valueAxis={createValueAxis(Math.max(...values))}
      plotWidth={PLOT_WIDTH}
      barWidth={5}
      barRadius={1}
    />
  );
}

function listBarStyles() {
  return screen.root
    .findAll(
      element =>
        element.type === 'View' && element.props.pointerEvents === 'none'
    )
    .map(element => StyleSheet.flatten(element.props.style))
    .filter(style => style?.marginRight !== undefined);
}

describe('BarChart', () => {
  it.each([7, 12, 24, 25, 31])(
    'centres each of %i bars in an equal share of plotWidth',
    barCount => {
      renderChart(Array(barCount).fill(5));

      const { contentContainerStyle } =
        screen.UNSAFE_getByType(ScrollView).props;
      let left = StyleSheet.flatten(contentContainerStyle).paddingLeft;
      const centres = listBarStyles().map(({ width, marginRight }) => {
        const centre = left + width / 2;
        left += width + marginRight;
        return centre;
      });

      expect(centres).toEqual(
        Array.from({ length: barCount }, (_, index) =>
          expect.closeTo(((index + 0.5) * PLOT_WIDTH) / barCount)
        )
      );
    }
  );

  it('scales the bars to the axis, less the thickness of the baseline', () => {
    renderChart([0, 4, 8]);

    expect(listBarStyles().map(style => style.height)).toEqual([
      0,
      CHART_PLOT_HEIGHT / 2 - 1,
      CHART_PLOT_HEIGHT - 1,
    ]);
  });

  it('draws no bar when all values are 0', () => {
    renderChart([0, 0, 0]);

    expect(listBarStyles().map(style => style.height)).toEqual([0, 0, 0]);
  });

  it.each([
    [0, ['2', '1', '0']],
    [1234, ['1,500', '1,000', '500', '0']],
  ])('labels the axis for a largest value of %i', (value, expectedLabels) => {
    renderChart([0, value]);

    expect(screen.getAllByText(/./).map(text => text.props.children)).toEqual(
      expectedLabels
    );
  });
});
