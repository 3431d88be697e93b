// How alerts reach the owner while the app is closed.

import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useEmailAlertSetting } from '../../hooks/useEmailAlertSetting';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  type NotificationAvailability,
  useNotificationAvailability,
} from '../../hooks/useNotificationAvailability';
import { usePreference } from '../../hooks/usePreference';
import { ErrorNotice } from '../base/ErrorNotice';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { Section } from '../base/Section';
import { SwitchRow } from '../base/SwitchRow';

const EMAIL_ROW = { icon: Mail, title: 'Email missed alerts' };

function describeDelivery(
  availability: NotificationAvailability,
  isEmailEnabled = true
): string {
  const fallback = isEmailEnabled
    ? 'alerts reach you by email'
    : 'alerts only go to your inbox below';
  switch (availability) {
    case 'always':
      return 'Spokewatch stays connected in the background, so you get notifications even when the app is closed. After restarting your phone, open Spokewatch once.';
    case 'foregroundOnly':
      return `This phone gets notifications only while Spokewatch is open; at other times ${fallback}.`;
    case 'denied':
      return `While notifications are off, ${fallback}.`;
  }
}

export function AlertDeliverySection(): ReactElement {
  const { foregroundService } = useAppDependencies().notifications;
  const isOffline = useIsOffline();
  const availability = useNotificationAvailability();
  const emailSetting = useEmailAlertSetting();
  const [isServiceEnabled, setServiceEnabled] = usePreference(
    'isForegroundServiceEnabled'
  );

  return (
    <Section
      title="When the app is closed"
      footer={describeDelivery(availability, emailSetting.isEnabled)}
    >
      <RowGroup>
        {foregroundService && (
          <SwitchRow
            icon={Smartphone}
            title="Background alerts"
            value={isServiceEnabled}
            onValueChange={setServiceEnabled}
          />
        )}
        {emailSetting.isEnabled === undefined ? (
          <ListRow {...EMAIL_ROW} value="Not loaded" />
        ) : (
          <SwitchRow
            {...EMAIL_ROW}
            value={emailSetting.isEnabled}
            onValueChange={emailSetting.setEnabled}
            isDisabled={isOffline}
          />
        )}
      </RowGroup>
      <ErrorNotice error={emailSetting.saveError} />
    </Section>
  );
}
