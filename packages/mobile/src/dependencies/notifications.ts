import type { Alert } from '@spokewatch/shared';
import type { Unsubscribe } from './system';

/** Keeps the process and its timers running in the background. */
export interface ForegroundService {
  /** Android allows this only while the app is in the foreground. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The operating system's notifications. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the operating system already has the user's answer. */
  requestPermission(): Promise<void>;
  /** Replaces the notification of an earlier alert with the same bike and type. */
  showAlert(alert: Alert): Promise<void>;
  removeAlerts(): Promise<void>;
  /** Returns the alert whose notification launched the app. */
  getInitialAlert(): Promise<Alert | null>;
  onAlertPress(listener: (alert: Alert) => void): Unsubscribe;
  /** Null on a platform that has none. */
  foregroundService: ForegroundService | null;
}
