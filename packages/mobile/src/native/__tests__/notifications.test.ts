import notifee, {
  AndroidForegroundServiceType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { TEST_ALERT } from '../../../test/support/alertFixture';
import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

beforeEach(() => jest.clearAllMocks());

async function displayAlert(fields = {}) {
  await createNotifications().showAlert({ ...TEST_ALERT, ...fields });
  return notifee.displayNotification.mock.lastCall[0];
}

async function isPending(promise) {
  return (await Promise.race([promise, 'pending'])) === 'pending';
}

describe('showAlert', () => {
  it('displays a pressable notification on the channel that it creates', async () => {
    expect(await displayAlert()).toMatchObject({
      title: 'Blue bike fell over',
      android: {
        channelId: notifee.createChannel.mock.lastCall[0].id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  it('uses the time-sensitive interruption level of iOS', async () => {
    expect((await displayAlert()).ios.interruptionLevel).toBe('timeSensitive');
  });

  it('reuses the notification id for a repeat of one type', async () => {
    expect((await displayAlert({ id: 'alert-2' })).id).toBe(
      (await displayAlert()).id
    );
  });

  it.each([{ type: 'moved' }, { bikeId: 'bike-2' }])(
    'uses another notification id for %j',
    async eventFields => {
      const notification = await displayAlert({
        event: { ...TEST_ALERT.event, ...eventFields },
      });

      expect(notification.id).not.toBe((await displayAlert()).id);
    }
  );

  it('keeps markup in a nickname as text', async () => {
    const expectedTitle = Platform.select({
      ios: '<b>A&B fell over',
      android: '&lt;b>A&amp;B fell over',
    });

    expect((await displayAlert({ bikeNickname: '<b>A&B' })).title).toBe(
      expectedTitle
    );
  });
});

describe('hasPermission', () => {
  it.each([
    ['AUTHORIZED', false, true],
    ['AUTHORIZED', true, false],
    ['DENIED', false, false],
    ['NOT_DETERMINED', false, false],
  ])(
    'for %s and isChannelBlocked %s is %s',
    async (statusName, isChannelBlocked, expectedResult) => {
      notifee.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AuthorizationStatus[statusName],
      });
      notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

      expect(await createNotifications().hasPermission()).toBe(expectedResult);
    }
  );
});

describe('a press', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'is the only event that %s forwards',
    async methodName => {
      const notification = await displayAlert();
      const handlePress = jest.fn();
      createNotifications().onAlertPress(handlePress);
      const [emitEvent] = notifee[methodName].mock.lastCall;

      await emitEvent({ type: EventType.DISMISSED, detail: { notification } });
      await emitEvent({ type: EventType.PRESS, detail: { notification } });

      expect(handlePress.mock.calls).toEqual([[TEST_ALERT]]);
    }
  );

  it('is returned by getInitialAlert after a cold start', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: await displayAlert(),
    });

    expect(await createNotifications().getInitialAlert()).toEqual(TEST_ALERT);
  });

  it('is ignored for a notification without an alert', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: { id: 'foreground-service' },
    });

    expect(await createNotifications().getInitialAlert()).toBeNull();
  });
});

describe('foregroundService', () => {
  if (Platform.OS === 'ios') {
    it('is null', () => {
      expect(createNotifications().foregroundService).toBeNull();
    });
    return;
  }

  it('starts with the type that the manifest declares', async () => {
    await createNotifications().foregroundService.start();

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
    });
  });

  it('keeps its headless task pending while it runs', async () => {
    const { foregroundService } = createNotifications();
    const [runTask] = notifee.registerForegroundService.mock.lastCall;

    await foregroundService.start();

    expect(await isPending(runTask())).toBe(true);
  });

  it('finishes a headless task that starts after stop', async () => {
    const { foregroundService } = createNotifications();
    const [runTask] = notifee.registerForegroundService.mock.lastCall;

    await foregroundService.start();
    await foregroundService.stop();

    expect(await isPending(runTask())).toBe(false);
  });

  it('ends the service and its headless task in stop', async () => {
    const { foregroundService } = createNotifications();
    const [runTask] = notifee.registerForegroundService.mock.lastCall;
    await foregroundService.start();
    const task = runTask();

    await foregroundService.stop();

    await expect(task).resolves.toBeUndefined();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });
});
