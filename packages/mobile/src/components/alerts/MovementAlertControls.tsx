// The movement alert's switch and "It's me", in the home map's sheet.

import { MOVED_ALERT_SUPPRESSION_MINUTES } from '@spokewatch/shared';
import Move from 'lucide-react-native/icons/move';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { formatTime } from '../../helpers/timeFormat';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ErrorNotice } from '../base/ErrorNotice';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { SwitchRow } from '../base/SwitchRow';

const SUPPRESS_ROW = {
  icon: UserRoundCheck,
  title: "It's me",
  description: `No alert until you ride off, for up to ${MOVED_ALERT_SUPPRESSION_MINUTES} minutes`,
  value: 'Pause',
};
const RESUME_ROW = { icon: ShieldCheck, title: 'Resume alert now' };

export function MovementAlertControls(): ReactElement | null {
  const bike = useSelectedBike();
  const isOffline = useIsOffline();
  const nowMs = useCurrentTimeMs();
  const settings = useAlertSettings(bike.id);
  if (!settings.toggles) {
    return null;
  }

  const isEnabled = settings.toggles.moved;
  const suppressedUntil =
    settings.query.data?.movedAlertSuppressedUntil ?? null;
  const isSuppressed =
    isEnabled &&
    suppressedUntil !== null &&
    Date.parse(suppressedUntil) > nowMs;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Move}
          title="Movement alert"
          description={
            isSuppressed
              ? `Paused until ${formatTime(suppressedUntil)}`
              : 'If your parked bike is moved'
          }
          value={isEnabled}
          onValueChange={value => settings.setToggle('moved', value)}
          isDisabled={isOffline}
        />
        {isEnabled && bike.state !== 'stolen' && (
          <ListRow
            {...(isSuppressed ? RESUME_ROW : SUPPRESS_ROW)}
            hasChevron={false}
            onPress={() => settings.setSuppression(!isSuppressed)}
            isDisabled={isOffline || settings.isSavingSuppression}
          />
        )}
      </RowGroup>
      <ErrorNotice error={settings.saveError} />
    </>
  );
}
