import { type Alert, formatAlertTitle } from '@spokewatch/shared';
import type { MailMessage } from '../mail/mailer';

// The server does not know the owner's time zone.
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatAlertEntry(alert: Alert): string {
  const { ts, lat, lon } = alert.event;
  const location =
    lat === null || lon === null
      ? 'location unknown'
      : `near ${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  return `${formatAlertTitle(alert)}\n${TIME_FORMAT.format(new Date(ts))} UTC, ${location}`;
}

/** Returns null if `alerts` is empty. */
export function createAlertEmailMessage(
  recipient: string,
  alerts: Alert[]
): MailMessage | null {
  // A possible theft takes precedence over other alerts in the subject.
  const subjectAlert =
    alerts.find(({ event }) => event.type === 'moved') ?? alerts[0];
  if (!subjectAlert) {
    return null;
  }
  const title = formatAlertTitle(subjectAlert);
  return {
    to: recipient,
    subject:
      alerts.length === 1 ? title : `${title}, and ${alerts.length - 1} more`,
    text: [
      ...alerts.map(formatAlertEntry),
      'Open Spokewatch to see where your bike is now, or to report it stolen.',
      "You're getting this email because we couldn't reach your phone. You can turn these emails off under Alerts in the app.",
    ].join('\n\n'),
  };
}
