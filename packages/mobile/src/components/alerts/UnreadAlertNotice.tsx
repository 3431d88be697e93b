// A shortcut to the newest unread alert, because the settings push the inbox off a small screen.

import { useNavigation } from '@react-navigation/native';
import { type Alert, formatAlertTitle } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { formatAge } from '../../helpers/timeFormat';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { Notice } from '../base/Notice';
import { APPEARANCE_BY_EVENT_TYPE } from './alertAppearance';

interface UnreadAlertNoticeProps {
  /** Newest first. */
  alerts: Alert[];
}

export function UnreadAlertNotice({
  alerts,
}: UnreadAlertNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const alert = alerts.find(({ read }) => !read);

  return alert ? (
    <Notice
      {...APPEARANCE_BY_EVENT_TYPE[alert.event.type]}
      message={`New: ${formatAlertTitle(alert)} ${formatAge(nowMs - Date.parse(alert.event.ts))}.`}
      action={{
        label: 'See where',
        onPress: () => navigation.navigate('AlertDetail', { alert }),
      }}
    />
  ) : null;
}
