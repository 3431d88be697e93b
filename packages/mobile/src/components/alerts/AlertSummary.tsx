// What happened and when, as the heading of an alert's screen.

import { type Alert, formatAlertTitle } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge, formatDateTime } from '../../helpers/timeFormat';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { IconCircle } from '../base/IconCircle';
import { APPEARANCE_BY_EVENT_TYPE } from './alertAppearance';

interface AlertSummaryProps {
  alert: Alert;
}

export function AlertSummary({ alert }: AlertSummaryProps): ReactElement {
  const { type, ts } = alert.event;
  const ageMs = useCurrentTimeMs() - Date.parse(ts);
  return (
    <View style={styles.row}>
      <IconCircle {...APPEARANCE_BY_EVENT_TYPE[type]} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {formatAlertTitle(alert)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${formatDateTime(ts)} · ${formatAge(ageMs)}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
