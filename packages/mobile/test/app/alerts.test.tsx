import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { findBikeMarker, pressButton, pressControl } from '../support/actions';
import {
  fetchAlerts,
  findSwitch,
  launchAppWithBike,
  reportFall,
  waitForNotifications,
} from '../support/alerts';
import { launchApp } from '../support/phone';
import { createPosition, createTestBike, ORIGIN } from '../support/server';

async function openAlerts() {
  const context = await launchAppWithBike();
  await pressButton('Alerts');
  return context;
}

function fetchAlertPref({ owner, bike }) {
  return owner.sendRequest('GET', `/bikes/${bike.id}/alert-prefs`);
}

describe('acceptance check 2: Speed alert', () => {
  it('pushes and lists one alert for 52 km/h, and none for 53 km/h', async () => {
    const { phone, tracker } = await openAlerts();

    await tracker.sendPositions(createPosition({ speedKmh: 52 }));
    await waitForNotifications(phone, ['speed']);
    await tracker.sendPositions(createPosition({ speedKmh: 53 }));
    // Alerts arrive in order, so a second speed alert would precede this one.
    await reportFall(tracker);

    await waitForNotifications(phone, ['speed', 'fall']);
    await screen.findByText('Blue bike fell over');
    expect(screen.getByText(/^Blue bike reached/)).toHaveTextContent(
      'Blue bike reached 52 km/h'
    );
  });
});

describe('the inbox', () => {
  it('has an empty state', async () => {
    await openAlerts();

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  });

  it('marks every alert as read', async () => {
    const { owner, tracker } = await createTestBike();
    await tracker.sendPositions(createPosition({ speedKmh: 52 }));
    await reportFall(tracker);
    await launchApp(owner);
    await pressButton('Alerts, 2 unread');

    await pressButton('Mark all as read');

    await waitFor(() =>
      expect(screen.queryAllByLabelText(/unread$/).length).toBe(0)
    );
    expect(await fetchAlerts(owner)).toMatchObject([
      { read: true },
      { read: true },
    ]);
  });

  it('loads the next page', async () => {
    const positions = Array.from({ length: 62 }, (_, index) =>
      createPosition({
        ageMs: index * 1000,
        speedKmh: index % 2 === 0 ? 0 : 52,
      })
    );
    const { owner } = await createTestBike({ positions });
    await launchApp(owner);
    await pressButton('Alerts, 31 unread');

    await pressButton('Load more');

    await waitFor(() =>
      expect(screen.getByLabelText('your alerts').props.data.length).toBe(31)
    );
  });
});

describe("an alert's screen", () => {
  async function openFallAlert({ owner, tracker }) {
    await reportFall(tracker);
    const phone = await launchApp(owner);
    await pressButton('Alerts, 1 unread');
    await pressButton(/fell over, .*unread$/);
    return phone;
  }

  it("shows the alert's location", async () => {
    await openFallAlert(await createTestBike());

    expect(
      (await screen.findByLabelText('Where it happened')).props.location
    ).toEqual(ORIGIN);
  });

  it('says so when the alert has no location', async () => {
    await openFallAlert(await createTestBike({ positions: [] }));

    expect(await screen.findByText('No location')).toBeOnTheScreen();
  });

  it('marks the alert as read', async () => {
    const testBike = await createTestBike();

    await openFallAlert(testBike);

    await waitFor(async () =>
      expect(await fetchAlerts(testBike.owner)).toMatchObject([{ read: true }])
    );
  });

  it('says how far the bike has gone since', async () => {
    const testBike = await createTestBike();
    const phone = await openFallAlert(testBike);
    await screen.findByText(/at this spot/);

    await testBike.tracker.sendPositions(createPosition({ northM: 400 }));
    await phone.resumeApp();

    expect(await screen.findByText(/400 m from this spot/)).toBeOnTheScreen();
  });

  it("leads to the Map of the alert's own bike", async () => {
    const { owner } = await createTestBike();
    await openFallAlert(
      await createTestBike({ owner, nickname: 'Cargo bike' })
    );

    await pressButton('See where it is now');

    expect(await findBikeMarker('Cargo bike')).toBeOnTheScreen();
  });

  it("selects the alert's own bike for a theft report", async () => {
    const { owner } = await createTestBike();
    const cargoBike = await createTestBike({ owner, nickname: 'Cargo bike' });
    const phone = await openFallAlert(cargoBike);

    await pressButton('Report stolen');

    await phone.waitUntilCached(`"selectedBikeId":"${cargoBike.bike.id}"`);
  });
});

describe('alert settings', () => {
  it('saves consecutive changes of the toggles', async () => {
    const context = await openAlerts();

    await pressControl('switch', 'Speed over 50 km/h');
    await pressControl('switch', 'Fall');

    await waitFor(async () =>
      expect(await fetchAlertPref(context)).toMatchObject({
        speed: false,
        fall: false,
        moved: true,
        geofence: true,
      })
    );
  });

  it('restores a toggle whose save failed', async () => {
    const { phone } = await openAlerts();
    await findSwitch('Email missed alerts', true);
    await screen.findByText('No alerts yet');
    await phone.network.waitForRoundTrip();
    phone.network.setServerReachable(false);

    await pressControl('switch', 'Fall');

    await screen.findByText(/We can't reach Spokewatch/);
    expect(screen.getByRole('switch', { name: 'Fall' })).toBeChecked();
  });

  it('disables the toggles offline', async () => {
    const { phone } = await openAlerts();
    await findSwitch('Fall', true);

    phone.network.setAirplaneMode(true);

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Fall' })).toBeDisabled()
    );
  });

  it('turns emails off', async () => {
    const { owner } = await openAlerts();

    await pressControl('switch', 'Email missed alerts');

    await waitFor(async () =>
      expect((await owner.sendRequest('GET', '/me')).emailAlertsEnabled).toBe(
        false
      )
    );
  });

  it('keeps emails on when the confirmation is cancelled', async () => {
    const { phone } = await openAlerts();
    phone.systemUi.confirmAction.mockResolvedValue(false);

    await pressControl('switch', 'Email missed alerts');
    await phone.network.waitForRoundTrip();

    expect(phone.network.countRequests('PATCH /me')).toBe(0);
  });

  it('says how alerts reach this platform', async () => {
    await openAlerts();
    const expectedText = Platform.select({
      ios: /only while Spokewatch is open; at other times alerts reach you by email/,
      android: /even when the app is closed/,
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("the Map's movement alert controls", () => {
  it('turns the movement alert off', async () => {
    const context = await launchAppWithBike();

    await pressControl('switch', 'Movement alert');

    await waitFor(async () =>
      expect((await fetchAlertPref(context)).moved).toBe(false)
    );
  });

  it('suppresses the alert after "It\'s me"', async () => {
    const context = await launchAppWithBike();

    await pressButton(/^It's me/);

    await screen.findByText(/^Paused until/);
    expect(
      (await fetchAlertPref(context)).movedAlertSuppressedUntil
    ).not.toBeNull();
  });

  it('ends the suppression on request', async () => {
    const context = await launchAppWithBike();
    await pressButton(/^It's me/);

    await pressButton('Resume alert now');

    await screen.findByText("It's me");
    expect(
      (await fetchAlertPref(context)).movedAlertSuppressedUntil
    ).toBeNull();
  });
});
