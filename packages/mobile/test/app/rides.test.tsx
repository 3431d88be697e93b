import { HOUR_MS, MINUTE_MS } from '@spokewatch/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { launchApp } from '../support/phone';
import { createBikeWithRides, createTripPositions } from '../support/rides';
import {
  createPosition,
  createTestBike,
  createTestOwner,
  ORIGIN,
} from '../support/server';

const RIDE_LABEL_PATTERN = /^Ride on/;

async function openRides(owner) {
  const phone = await launchApp(owner);
  await pressButton('Rides');
  return phone;
}

async function openRide(owner) {
  const phone = await openRides(owner);
  await pressButton(/^Ride on.* 3\.0 km/);
  await screen.findByTestId('mapPolyline');
  return phone;
}

function findRideCards() {
  return screen.findAllByRole('button', { name: RIDE_LABEL_PATTERN });
}

function restartOffline(phone) {
  phone.terminateApp();
  phone.network.setAirplaneMode(true);
  phone.startApp();
}

function createBikeWithTwoRides() {
  return createBikeWithRides({
    trips: [
      createTripPositions({
        startMs: Date.now() - 3 * HOUR_MS,
        distanceM: 1000,
      }),
      createTripPositions(),
    ],
  });
}

describe('acceptance check 5: Ride record', () => {
  it('shows one ride with 0.36 kg of CO2 and the calories for the profile weight', async () => {
    const owner = await createTestOwner();
    await owner.sendRequest('PATCH', '/me', { weightKg: 90 });
    const trip = createTripPositions({ startMs: Date.now() - 16 * MINUTE_MS });
    await createBikeWithRides({
      owner,
      trips: [[...trip, createPosition({ northM: 3000 })]],
    });

    await openRides(owner);
    expect(await findRideCards()).toHaveLength(1);
    await pressButton(RIDE_LABEL_PATTERN);

    expect(
      await screen.findByLabelText('CO₂ saved, 0.36 kg')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories, 65 kcal')).toBeOnTheScreen();
  });
});

describe('the Rides list', () => {
  it('shows the empty state to an owner with no bike', async () => {
    await openRides(await createTestOwner());

    expect(await screen.findByText('No rides recorded yet')).toBeOnTheScreen();
  });

  it('lists rides newest first, with distance, duration and CO2', async () => {
    const { owner } = await createBikeWithTwoRides();

    await openRides(owner);

    const [firstCard, secondCard] = await findRideCards();
    expect(firstCard).toHaveAccessibleName(
      /3\.0 km, 10 min, 0\.36 kg CO₂ saved$/
    );
    expect(secondCard).toHaveAccessibleName(
      /1\.0 km, 3 min, 0\.12 kg CO₂ saved$/
    );
  });

  it('loads the next page', async () => {
    const trips = Array.from({ length: 31 }, (_, index) =>
      createTripPositions({
        startMs: Date.now() - (index + 1) * HOUR_MS,
        distanceM: 300,
      })
    );
    const { owner, rides } = await createBikeWithRides({ trips });
    await openRides(owner);

    await pressButton('Load more');

    await waitFor(() =>
      expect(screen.getByLabelText('your rides').props.data).toEqual(rides)
    );
  });

  it("filters by one of the owner's bikes", async () => {
    const { owner } = await createBikeWithRides();
    await createBikeWithRides({ owner, nickname: 'Cargo bike' });
    await openRides(owner);

    await pressControl('radio', 'Cargo bike');

    expect(
      await screen.findByRole('button', { name: RIDE_LABEL_PATTERN })
    ).toHaveAccessibleName(/Cargo bike/);
  });

  it("names an unpaired bike's ride for an owner who has another bike", async () => {
    const { owner, bike } = await createBikeWithRides({ nickname: 'Old bike' });
    await owner.sendRequest('POST', `/bikes/${bike.id}/unpair`);
    await createTestBike({ owner });

    await openRides(owner);

    expect(await screen.findByText(/Old bike \(unpaired\)/)).toBeOnTheScreen();
  });
});

describe('Ride Detail', () => {
  it("opens from the last ride in the Map's sheet", async () => {
    const { owner } = await createBikeWithTwoRides();
    await launchApp(owner);

    await pressButton(RIDE_LABEL_PATTERN);

    expect(await screen.findByLabelText('Distance, 3.0 km')).toBeOnTheScreen();
  });

  it('marks the start and the end of the route', async () => {
    const trip = createTripPositions();

    await openRide((await createBikeWithRides({ trips: [trip] })).owner);

    expect(screen.getByLabelText('Start of the ride').props.location).toEqual(
      ORIGIN
    );
    expect(
      screen.getByLabelText('End of the ride').props.location.lat
    ).toBeCloseTo(trip.at(-1).lat, 4);
  });

  it('fits the whole route in the map', async () => {
    const trip = createTripPositions();

    await openRide((await createBikeWithRides({ trips: [trip] })).owner);

    const { lat, latDelta } =
      screen.getByLabelText('Map of the route').props.initialRegion;
    expect(lat - latDelta / 2).toBeLessThan(trip.at(0).lat);
    expect(lat + latDelta / 2).toBeGreaterThan(trip.at(-1).lat);
  });

  it('removes a ride from the list when another phone has deleted it', async () => {
    const { owner, rides } = await createBikeWithRides();
    await openRides(owner);
    await findRideCards();
    await owner.sendRequest('DELETE', `/rides/${rides[0].id}`);

    await pressButton(RIDE_LABEL_PATTERN);
    await screen.findByText('This ride is no longer here');
    await pressButton('Go back');

    expect(await screen.findByText('No rides recorded yet')).toBeOnTheScreen();
  });
});

describe('deleting a ride', () => {
  it('returns to the list without that ride', async () => {
    await openRide((await createBikeWithTwoRides()).owner);

    await pressButton('Delete ride');

    expect(
      await screen.findByRole('button', { name: RIDE_LABEL_PATTERN })
    ).toHaveAccessibleName(/1\.0 km/);
  });

  it('sends no request when the confirmation is cancelled', async () => {
    const phone = await openRide((await createBikeWithRides()).owner);
    phone.systemUi.confirmAction.mockResolvedValue(false);

    await pressButton('Delete ride');
    await phone.network.waitForRoundTrip();

    expect(phone.network.countRequests('DELETE /rides')).toBe(0);
  });

  it('shows the error when the request fails', async () => {
    const phone = await openRide((await createBikeWithRides()).owner);
    phone.systemUi.confirmAction.mockImplementation(async () => {
      phone.network.setServerReachable(false);
      return true;
    });

    await pressButton('Delete ride');

    expect(
      await screen.findByText(/We can't reach Spokewatch/)
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const phone = await openRide((await createBikeWithRides()).owner);

    phone.network.setAirplaneMode(true);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Delete ride' })).toBeDisabled()
    );
  });
});

describe('rides after a cold start offline', () => {
  it('lists the cached rides and draws the route of one that was opened', async () => {
    const phone = await openRide((await createBikeWithRides()).owner);
    await phone.waitUntilCached('polyline');
    restartOffline(phone);

    await pressButton('Rides');
    await pressButton(RIDE_LABEL_PATTERN);

    expect(
      (await screen.findByTestId('mapPolyline')).props.points
    ).toHaveLength(61);
  });

  it('shows the figures of a ride that was only listed', async () => {
    const { owner, rides } = await createBikeWithTwoRides();
    const phone = await openRides(owner);
    await phone.waitUntilCached(rides[1].id);
    restartOffline(phone);

    await pressButton('Rides');
    await pressButton(/^Ride on.* 1\.0 km/);

    expect(
      await screen.findByText("Couldn't load the route")
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 1.0 km')).toBeOnTheScreen();
  });
});
