import type { Alert } from '@spokewatch/shared';
import type { Notifications } from '../../../src/dependencies/notifications';
import { createNotificationContent } from '../../../src/helpers/alertNotification';
import { createEventEmitter } from '../../../src/helpers/eventEmitter';

const pressEmitter = createEventEmitter<Alert>();
const notificationById = new Map<string, Notification>();

export const browserNotifications: Notifications = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () => void (await Notification.requestPermission()),
  async showAlert(alert) {
    const { id, title, body } = createNotificationContent(alert);
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => pressEmitter.emitEvent(alert);
    notificationById.set(id, notification);
  },
  removeAlerts: async () =>
    notificationById.forEach(notification => notification.close()),
  getInitialAlert: async () => null,
  onAlertPress: pressEmitter.addListener,
  foregroundService: null,
};
