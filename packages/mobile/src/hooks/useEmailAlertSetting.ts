import { useAppDependencies } from '../context/AppDependenciesContext';
import { useNotificationAvailability } from './useNotificationAvailability';
import { useUpdateUser, useUser } from './useUser';

const ONLY_CHANNEL_WARNING =
  "Email is the only way alerts reach this phone while Spokewatch is closed. Without it, you won't know that your bike was moved until you open the app.";
const FALLBACK_CHANNEL_WARNING =
  'After your phone restarts or Spokewatch updates, email is the only way alerts reach you until you open the app again.';

interface EmailAlertSetting {
  /** Undefined until the user has loaded. */
  isEnabled: boolean | undefined;
  /** Asks before it disables emails. */
  setEnabled(isEnabled: boolean): Promise<void>;
  saveError: Error | null;
}

export function useEmailAlertSetting(): EmailAlertSetting {
  const { systemUi } = useAppDependencies();
  const availability = useNotificationAvailability();
  const { data: user } = useUser();
  const updateUser = useUpdateUser();

  return {
    isEnabled: updateUser.isPending
      ? updateUser.variables.emailAlertsEnabled
      : user?.emailAlertsEnabled,
    async setEnabled(emailAlertsEnabled) {
      const isConfirmed =
        emailAlertsEnabled ||
        (await systemUi.confirmAction({
          title: 'Turn off email alerts?',
          message:
            availability === 'always'
              ? FALLBACK_CHANNEL_WARNING
              : ONLY_CHANNEL_WARNING,
          confirmLabel: 'Turn off',
          isDestructive: true,
        }));
      if (isConfirmed) {
        updateUser.mutate({ emailAlertsEnabled });
      }
    },
    saveError: updateUser.error,
  };
}
