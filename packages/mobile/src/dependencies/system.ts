export type Unsubscribe = () => void;

export interface NetworkStatus {
  /** Calls `listener` with the current status, and again on each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type AppearancePreference = 'light' | 'dark' | 'system';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** User interface that the operating system draws. */
export interface SystemUi {
  /** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
  confirmAction(options: ConfirmationOptions): Promise<boolean>;
  /** Opens the share sheet. */
  shareText(text: string): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Applies `appearance` to dialogs, the keyboard and other native views. */
  setAppearance(appearance: AppearancePreference): void;
}
