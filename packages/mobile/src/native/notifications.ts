// The only importer of notifee.

import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { type Alert, AlertSchema } from '@spokewatch/shared';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type {
  ForegroundService,
  Notifications,
} from '../dependencies/notifications';
import { createNotificationContent } from '../helpers/alertNotification';
import { createEventEmitter } from '../helpers/eventEmitter';
import { lightColors } from '../theme/colors';

const ALERT_CHANNEL = {
  id: 'alerts',
  name: 'Bike alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const SERVICE_CHANNEL = {
  id: 'foreground-service',
  name: 'Background connection',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};
const ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: lightColors.accent,
  // Without a pressAction, a press does not open the app.
  pressAction: { id: 'default' },
};
const AlertTextSchema = v.pipe(v.string(), v.parseJson(), AlertSchema);

/** On Android, notifee interprets a title as HTML. */
function escapeTitle(title: string): string {
  return Platform.OS === 'android'
    ? title.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : title;
}

function parseAlert(notification: Notification | undefined): Alert | null {
  const result = v.safeParse(AlertTextSchema, notification?.data?.alert);
  return result.success ? result.output : null;
}

async function isAppAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

async function showAlert(alert: Alert): Promise<void> {
  const { id, title, body } = createNotificationContent(alert);
  await notifee.createChannel(ALERT_CHANNEL);
  await notifee.displayNotification({
    id,
    title: escapeTitle(title),
    body,
    data: { alert: JSON.stringify(alert) },
    android: {
      ...ANDROID_OPTIONS,
      channelId: ALERT_CHANNEL.id,
      importance: ALERT_CHANNEL.importance,
      sound: ALERT_CHANNEL.sound,
    },
    // A displayed alert is acknowledged and not emailed, so a Focus mode must not silence it.
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
}

function createForegroundService(): ForegroundService {
  // React Native runs timers in the background only while a headless task, such as this one, is pending.
  let task = Promise.resolve();
  let finishTask: (() => void) | undefined;
  notifee.registerForegroundService(() => task);

  return {
    async start() {
      // Created here, because notifee delays its first call of the runner by 500 ms, which can be after `stop`.
      task = new Promise(resolve => {
        finishTask = resolve;
      });
      await notifee.createChannel(SERVICE_CHANNEL);
      await notifee.displayNotification({
        id: SERVICE_CHANNEL.id,
        title: 'Background alerts are on',
        body: 'Spokewatch stays connected so that alerts reach you right away.',
        android: {
          ...ANDROID_OPTIONS,
          channelId: SERVICE_CHANNEL.id,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
          ongoing: true,
          autoCancel: false,
        },
      });
    },
    async stop() {
      finishTask?.();
      await notifee.stopForegroundService();
    },
  };
}

/** Call it once, while the bundle loads: notifee needs its background handlers before any component mounts. */
export function createNotifications(): Notifications {
  const pressEmitter = createEventEmitter<Alert>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const alert = type === EventType.PRESS && parseAlert(detail.notification);
    if (alert) {
      pressEmitter.emitEvent(alert);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      (await isAppAuthorized()) &&
      !(await notifee.isChannelBlocked(ALERT_CHANNEL.id)),
    async requestPermission() {
      if (!(await isAppAuthorized())) {
        await notifee.requestPermission();
      }
    },
    showAlert,
    removeAlerts: () => notifee.cancelDisplayedNotifications(),
    getInitialAlert: async () =>
      parseAlert((await notifee.getInitialNotification())?.notification),
    onAlertPress: pressEmitter.addListener,
    foregroundService:
      Platform.OS === 'android' ? createForegroundService() : null,
  };
}
