import { screen } from '@testing-library/react-native';
import {
  findBikeMarker,
  pressButton,
  signIn,
  signOut,
} from '../support/actions';
import { createTestGeofence, reportFall } from '../support/alerts';
import { launchApp } from '../support/phone';
import { createBikeWithRides } from '../support/rides';
import { createTestBike } from '../support/server';

/** Caches a first owner's bike, geofence, alert count and rides, then signs a second owner in on the same phone. */
async function switchAccounts() {
  const { owner, tracker, bike } = await createBikeWithRides();
  await createTestGeofence(owner, bike);
  await reportFall(tracker);
  const { owner: secondOwner, bike: secondBike } = await createTestBike({
    nickname: 'Red bike',
  });

  const phone = await launchApp(owner);
  await pressButton('Rides');
  await phone.waitUntilCached('rideList');
  phone.terminateApp();
  phone.startApp();
  await findBikeMarker();
  await signOut();
  await signIn(secondOwner.email);
  await phone.waitUntilCached(secondBike.id);
  return { phone, firstBike: bike };
}

describe('a second account on the same phone', () => {
  it("shows neither the first account's bike, geofence nor unread count on the Map", async () => {
    await switchAccounts();

    expect(await findBikeMarker('Red bike')).toBeOnTheScreen();
    expect(screen.queryByText(/Blue bike/)).not.toBeOnTheScreen();
    expect(screen.queryByTestId('mapCircle')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
  });

  it("does not fall back to the first account's rides offline", async () => {
    const { phone } = await switchAccounts();
    phone.network.setAirplaneMode(true);

    await pressButton('Rides');

    expect(
      await screen.findByText("Couldn't load your rides")
    ).toBeOnTheScreen();
  });

  it("has nothing about the first account's bike in storage", async () => {
    const { phone, firstBike } = await switchAccounts();

    expect(phone.cacheStorage.getAllText()).not.toContain(firstBike.id);
  });
});
