import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { POLL_INTERVAL_MS } from '../../src/config/timing';
import {
  findBikeMarker,
  pressButton,
  pressControl,
  signOut,
} from '../support/actions';
import {
  countAcknowledgedAlerts,
  fetchAlerts,
  findSwitch,
  launchAppWithBike,
  reportFall,
  waitForNotifications,
} from '../support/alerts';
import { captureIntervals } from '../support/intervals';
import { createPhone, launchApp } from '../support/phone';
import {
  createPosition,
  createTestBike,
  createTestOwner,
  ORIGIN,
} from '../support/server';

async function launchAppWithoutPermission() {
  const testBike = await createTestBike();
  const phone = await createPhone(testBike.owner);
  phone.notifications.state.isPromptAccepted = false;
  phone.startApp();
  await pressButton('Alerts');
  await screen.findByText('Open settings');
  return { ...testBike, phone };
}

async function createFallAlert() {
  const { owner, tracker } = await createTestBike();
  await reportFall(tracker);
  const [alert] = await fetchAlerts(owner);
  return { owner, alert };
}

async function launchAppFromNotification(owner, alert) {
  const phone = await createPhone(owner);
  phone.notifications.state.initialAlert = alert;
  phone.startApp();
  return phone;
}

function waitForAcknowledgement(bike) {
  return waitFor(async () =>
    expect(await countAcknowledgedAlerts(bike)).toBe(1)
  );
}

describe('a pushed alert', () => {
  it('is acknowledged once it is shown', async () => {
    const { phone, tracker, bike } = await launchAppWithBike();

    await reportFall(tracker);

    await waitForAcknowledgement(bike);
    expect(phone.notifications.showAlert).toHaveBeenCalledTimes(1);
  });

  it('updates the unread count', async () => {
    const { tracker } = await launchAppWithBike();

    await reportFall(tracker);

    expect(await screen.findByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
  });

  it('updates the marker', async () => {
    captureIntervals(POLL_INTERVAL_MS);
    const { tracker } = await launchAppWithBike();
    const position = createPosition({ northM: 20, speedKmh: 52 });

    await tracker.sendPositions(position);

    await waitFor(async () =>
      expect((await findBikeMarker()).props.location.lat).toBe(position.lat)
    );
  });

  it('arrives after the phone was offline', async () => {
    const { phone, tracker } = await launchAppWithBike();
    phone.network.setAirplaneMode(true);
    await reportFall(tracker);

    phone.network.setAirplaneMode(false);

    await waitForNotifications(phone, ['fall']);
  });

  it('is shown once when its acknowledgement is lost', async () => {
    const { phone, tracker, bike } = await launchAppWithBike();
    phone.notifications.showAlert.mockImplementationOnce(async () =>
      phone.network.setAirplaneMode(true)
    );
    await reportFall(tracker);
    await waitFor(() =>
      expect(phone.notifications.showAlert).toHaveBeenCalled()
    );

    phone.network.setAirplaneMode(false);

    await waitForAcknowledgement(bike);
    expect(phone.notifications.showAlert).toHaveBeenCalledTimes(1);
  });

  it('is shown while the React tree is unmounted', async () => {
    const { phone, tracker } = await launchAppWithBike();
    await phone.destroyActivity();

    await reportFall(tracker);

    await waitForNotifications(phone, ['fall']);
  });
});

describe('the push connection', () => {
  it('reconnects at once on return to the foreground', async () => {
    const { phone, tracker } = await launchAppWithBike();
    const checkConnection = jest.spyOn(phone.pushGateway, 'checkConnection');
    await phone.setAppState('background');
    phone.network.setServerReachable(false);
    await reportFall(tracker);
    phone.network.setServerReachable(true);

    await phone.setAppState('active');

    expect(checkConnection).toHaveBeenCalledTimes(1);
    await waitForNotifications(phone, ['fall']);
  });

  it('is closed at sign-out', async () => {
    const { phone } = await launchAppWithBike();
    const unregister = jest.spyOn(phone.pushGateway, 'unregister');

    await signOut();

    expect(unregister).toHaveBeenCalled();
  });

  it('signs out when another phone ends the session', async () => {
    captureIntervals(POLL_INTERVAL_MS);
    const { owner } = await launchAppWithBike();
    const otherSession = await createTestOwner(owner.email);

    await otherSession.sendRequest('POST', '/auth/sign-out', {
      allDevices: true,
    });

    expect(await screen.findByText('Send code')).toBeOnTheScreen();
  });
});

describe('a notification', () => {
  it("opens the alert's location", async () => {
    const { phone, tracker } = await launchAppWithBike();
    await reportFall(tracker);
    await waitForNotifications(phone, ['fall']);

    phone.notifications.pressAlert(phone.notifications.state.shownAlerts[0]);

    expect(await screen.findByLabelText('Where it happened')).toHaveProp(
      'location',
      ORIGIN
    );
  });

  it("opens the alert's location from a cold start", async () => {
    const { owner, alert } = await createFallAlert();

    await launchAppFromNotification(owner, alert);

    expect(await screen.findByLabelText('Where it happened')).toHaveProp(
      'location',
      ORIGIN
    );
  });

  it('is not opened again when the activity is recreated', async () => {
    const { owner, alert } = await createFallAlert();
    const phone = await launchAppFromNotification(owner, alert);
    await screen.findByLabelText('Where it happened');

    await phone.destroyActivity();
    await phone.recreateActivity();

    await findBikeMarker();
    await phone.network.waitForRoundTrip();
    expect(screen.queryByLabelText('Where it happened')).not.toBeOnTheScreen();
  });

  it('is not opened for another account', async () => {
    const { alert } = await createFallAlert();
    const { owner: otherOwner } = await createTestBike();

    await launchAppFromNotification(otherOwner, alert);

    await findBikeMarker();
    expect(screen.queryByLabelText('Where it happened')).not.toBeOnTheScreen();
  });

  it('is removed at sign-out', async () => {
    const { phone, tracker } = await launchAppWithBike();
    await reportFall(tracker);
    await waitForNotifications(phone, ['fall']);

    await signOut();

    await waitForNotifications(phone, []);
  });
});

describe('the notification permission', () => {
  it('is requested once the owner has a bike', async () => {
    const { phone } = await launchAppWithBike();

    expect(phone.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested before pairing', async () => {
    const phone = await launchApp(await createTestOwner());

    await screen.findByLabelText('Frame number');

    expect(phone.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('shows a banner that opens the settings when denied', async () => {
    const { phone } = await launchAppWithoutPermission();

    await pressButton(/Open settings$/);

    expect(phone.systemUi.openSettings).toHaveBeenCalled();
  });

  it('still lists alerts in the inbox when denied', async () => {
    const { tracker } = await launchAppWithoutPermission();

    await reportFall(tracker);

    expect(await screen.findByText('Blue bike fell over')).toBeOnTheScreen();
  });

  it('leaves alerts unacknowledged when denied, so that they are emailed', async () => {
    const { tracker, bike } = await launchAppWithoutPermission();

    await reportFall(tracker);

    await screen.findByText('Blue bike fell over');
    expect(await countAcknowledgedAlerts(bike)).toBe(0);
  });

  it('removes the banner when granted later in the settings', async () => {
    const { phone } = await launchAppWithoutPermission();

    phone.notifications.state.hasPermission = true;
    await phone.resumeApp();

    await waitFor(() =>
      expect(screen.queryByText('Open settings')).not.toBeOnTheScreen()
    );
  });

  it('shows notifications when granted later in the settings', async () => {
    const { phone, tracker } = await launchAppWithoutPermission();
    phone.notifications.state.hasPermission = true;

    await reportFall(tracker);

    await waitForNotifications(phone, ['fall']);
  });
});

describe('the foreground service', () => {
  function waitForServiceState(phone, expectedIsRunning) {
    return waitFor(() =>
      expect(phone.notifications.state.isServiceRunning).toBe(expectedIsRunning)
    );
  }

  if (Platform.OS === 'ios') {
    it('has no switch', async () => {
      await launchAppWithBike();
      await pressButton('Alerts');
      await findSwitch('Email missed alerts', true);

      expect(screen.queryByText('Background alerts')).not.toBeOnTheScreen();
    });
    return;
  }

  it('starts only once notifications are allowed', async () => {
    const { phone } = await launchAppWithoutPermission();
    expect(phone.notifications.state.isServiceRunning).toBe(false);

    phone.notifications.state.hasPermission = true;
    await phone.resumeApp();

    await waitForServiceState(phone, true);
  });

  it('does not start while the app is in the background', async () => {
    const { phone, tracker } = await launchAppWithoutPermission();
    await phone.setAppState('background');

    phone.notifications.state.hasPermission = true;
    await reportFall(tracker);

    await waitForNotifications(phone, ['fall']);
    expect(phone.notifications.state.isServiceRunning).toBe(false);
  });

  it('stops when its switch is turned off', async () => {
    const { phone } = await launchAppWithBike();
    await waitForServiceState(phone, true);

    await pressButton('Alerts');
    await pressControl('switch', 'Background alerts');

    await waitForServiceState(phone, false);
  });

  it('stops at sign-out', async () => {
    const { phone } = await launchAppWithBike();
    await waitForServiceState(phone, true);

    await signOut();

    await waitForServiceState(phone, false);
  });
});
