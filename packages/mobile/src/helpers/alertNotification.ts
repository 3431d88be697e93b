import { type Alert, formatAlertTitle } from '@spokewatch/shared';
import { formatDateTime } from './timeFormat';

interface NotificationContent {
  /** The same for repeats of one type, so that each replaces the previous notification. */
  id: string;
  title: string;
  body: string;
}

export function createNotificationContent(alert: Alert): NotificationContent {
  const { bikeId, type, ts } = alert.event;
  return {
    id: `${bikeId}-${type}`,
    title: formatAlertTitle(alert),
    body: `${formatDateTime(ts)}. Tap to see where.`,
  };
}
