// The inbox's title, with the action that marks every alert as read.

import type { AlertPage } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkAllAlertsRead } from '../../hooks/useAlerts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { ErrorNotice } from '../base/ErrorNotice';
import { Touchable } from '../base/Touchable';

interface InboxHeadingProps {
  firstPage: AlertPage | undefined;
}

export function InboxHeading({ firstPage }: InboxHeadingProps): ReactElement {
  const isOffline = useIsOffline();
  const markAllRead = useMarkAllAlertsRead();
  const newestAlert = firstPage?.items[0];

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="heading" role="heading">
          Inbox
        </AppText>
        {newestAlert && firstPage.unreadCount > 0 && (
          <Touchable
            aria-label="Mark all as read"
            disabled={isOffline || markAllRead.isPending}
            onPress={() => markAllRead.mutate(newestAlert.id)}
            style={styles.action}
          >
            <AppText variant="captionStrong" color="accent">
              Mark all as read
            </AppText>
          </Touchable>
        )}
      </View>
      <ErrorNotice error={markAllRead.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { justifyContent: 'center' },
});
