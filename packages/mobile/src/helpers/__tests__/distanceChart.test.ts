import { createDistanceBars, createValueAxis } from '../distanceChart';

describe('createValueAxis', () => {
  it.each([
    [0, 2],
    [0.3, 2],
    [8, 8],
    [8.1, 10],
    [21, 30],
    [245, 300],
  ])(
    'for a largest value of %d, returns maxValue %d',
    (largestValue, expectedMaxValue) => {
      expect(createValueAxis(largestValue).maxValue).toBe(expectedMaxValue);
    }
  );
});

describe('createDistanceBars', () => {
  it('labels a bucket in timeZone', () => {
    const [bar] = createDistanceBars(
      [{ start: '2027-01-03T11:00:00.000Z', distanceKm: 3 }],
      'week',
      'Pacific/Auckland'
    );

    expect(bar).toEqual({
      distanceKm: 3,
      axisLabel: 'Mon',
      description: 'Monday, Jan 4 · 3.0 km',
    });
  });
});
