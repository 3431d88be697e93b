import { HOUR_MS } from '@spokewatch/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { CHART_AXIS_WIDTH } from '../../src/dependencies/barChart';
import { pressButton, pressControl } from '../support/actions';
import { launchApp } from '../support/phone';
import { createBikeWithRides, createTripPositions } from '../support/rides';
import { createTestOwner } from '../support/server';

const COLUMN_WIDTH = 40;

/** Uses the previous week, because the current one can be too short for a ride when the test runs. */
function createLastWeekTrip(weekdayIndex, distanceM) {
  const day = addDays(startOfISOWeek(Date.now()), weekdayIndex - 7);
  return createTripPositions({
    startMs: day.getTime() + 12 * HOUR_MS,
    distanceM,
  });
}

function createBikeWithThreeRides() {
  return createBikeWithRides({
    trips: [
      createLastWeekTrip(0, 3000),
      createLastWeekTrip(2, 4500),
      createLastWeekTrip(6, 1200),
    ],
  });
}

async function openLastWeek() {
  await pressButton('Statistics');
  await pressControl('radio', 'Week');
  await pressButton('Previous week');
}

/** The test renderer computes no layout, so this reports the chart's width. */
async function openLastWeekChart() {
  await launchApp((await createBikeWithThreeRides()).owner);
  await openLastWeek();
  await screen.findByText('3 rides');
  const chart = screen.getByRole('adjustable', { name: 'Distance by day' });
  fireEvent(chart, 'layout', {
    nativeEvent: { layout: { width: CHART_AXIS_WIDTH + 7 * COLUMN_WIDTH } },
  });
  return chart;
}

/** Sends the event with which the native stack reports a press of its back button. */
function closeStatistics() {
  fireEvent(screen.getByLabelText('Period'), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
}

describe('acceptance check 6: Week statistics', () => {
  it('shows the sum of three rides as the total distance', async () => {
    await launchApp((await createBikeWithThreeRides()).owner);

    await openLastWeek();

    expect(
      await screen.findByLabelText('Last week, 8.7 km, 3 rides')
    ).toBeOnTheScreen();
  });
});

describe('Statistics', () => {
  it('shows the calories, CO2 and average speed of the period', async () => {
    await launchApp((await createBikeWithThreeRides()).owner);

    await openLastWeek();

    expect(
      await screen.findByLabelText('Calories, 157 kcal')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('CO₂ saved, 1.04 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average speed, 18.0 km/h')).toBeOnTheScreen();
  });

  it('shows an empty period to an owner with no bike', async () => {
    await launchApp(await createTestOwner());

    await pressButton('Statistics');

    expect(
      await screen.findByText(/^No rides in this period/)
    ).toBeOnTheScreen();
  });

  it('disables the next arrow at the current period', async () => {
    await launchApp(await createTestOwner());
    await openLastWeek();

    await pressButton('Next week');

    expect(await screen.findByText('This week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('returns to the current period when the period type changes', async () => {
    await launchApp(await createTestOwner());
    await openLastWeek();

    await pressControl('radio', 'Day');

    expect(
      await screen.findByLabelText('Today, 0.0 km, 0 rides')
    ).toBeOnTheScreen();
  });

  it("filters by one of the owner's bikes", async () => {
    const { owner } = await createBikeWithThreeRides();
    await createBikeWithRides({
      owner,
      nickname: 'Cargo bike',
      trips: [createLastWeekTrip(1, 2000)],
    });
    await launchApp(owner);
    await openLastWeek();

    await pressControl('radio', 'Cargo bike');

    expect(
      await screen.findByLabelText('Last week, 2.0 km, 1 ride')
    ).toBeOnTheScreen();
  });

  it('excludes a ride after it is deleted', async () => {
    await launchApp((await createBikeWithThreeRides()).owner);
    await openLastWeek();
    await screen.findByText('3 rides');
    closeStatistics();

    await pressButton(/^Ride on/);
    await pressButton('Delete ride');
    await openLastWeek();

    expect(
      await screen.findByLabelText('Last week, 7.5 km, 2 rides')
    ).toBeOnTheScreen();
  });

  it('offers a retry for a period that is not cached while offline', async () => {
    const phone = await launchApp(await createTestOwner());
    await pressButton('Statistics');
    phone.network.setAirplaneMode(true);

    await pressButton('Previous week');

    expect(
      await screen.findByRole('button', { name: 'Try again' })
    ).toBeOnTheScreen();
  });
});

describe('the distance chart', () => {
  it('has a bar for each day from Monday to Sunday', async () => {
    await openLastWeekChart();

    const { bars } = screen.getByTestId('barChart', {
      includeHiddenElements: true,
    }).props;
    expect(bars.map(bar => Math.round(bar.value * 1000))).toEqual([
      3000, 0, 4500, 0, 0, 0, 1200,
    ]);
  });

  it('shows the distance of the pressed column', async () => {
    const chart = await openLastWeekChart();

    fireEvent.press(chart, {
      nativeEvent: { locationX: CHART_AXIS_WIDTH + 6.5 * COLUMN_WIDTH },
    });

    expect(screen.getByText(/^Sunday.* · 1\.2 km$/)).toBeOnTheScreen();
  });

  it('lets a screen reader step through the bars', async () => {
    const chart = await openLastWeekChart();

    for (const actionName of ['increment', 'increment', 'decrement']) {
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    }

    expect(chart).toHaveAccessibilityValue({ text: /^Monday.* · 3\.0 km$/ });
  });
});
