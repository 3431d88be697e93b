// One alert in the inbox.

import { useNavigation } from '@react-navigation/native';
import { type Alert, formatAlertTitle } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatDateTime } from '../../helpers/timeFormat';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { IconCircle } from '../base/IconCircle';
import { Touchable } from '../base/Touchable';
import { APPEARANCE_BY_EVENT_TYPE } from './alertAppearance';

interface AlertCardProps {
  alert: Alert;
}

export function AlertCard({ alert }: AlertCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { icon, tone } = APPEARANCE_BY_EVENT_TYPE[alert.event.type];
  const title = formatAlertTitle(alert);
  const time = formatDateTime(alert.event.ts);

  return (
    <Touchable
      aria-label={`${title}, ${time}${alert.read ? '' : ', unread'}`}
      onPress={() => navigation.navigate('AlertDetail', { alert })}
    >
      <Card style={styles.card}>
        <IconCircle icon={icon} tone={alert.read ? 'neutral' : tone} />
        <View style={styles.text}>
          <AppText variant={alert.read ? 'body' : 'bodyStrong'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        {!alert.read && (
          <View
            style={[styles.unreadDot, { backgroundColor: colors.accent }]}
          />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full },
});
