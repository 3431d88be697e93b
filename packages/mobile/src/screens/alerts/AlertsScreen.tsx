// The alert settings, with the inbox of all the owner's bikes below them.

import type { Alert } from '@spokewatch/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCard } from '../../components/alerts/AlertCard';
import { AlertDeliverySection } from '../../components/alerts/AlertDeliverySection';
import { AlertToggleSection } from '../../components/alerts/AlertToggleSection';
import { InboxHeading } from '../../components/alerts/InboxHeading';
import { NotificationPermissionNotice } from '../../components/alerts/NotificationPermissionNotice';
import { UnreadAlertNotice } from '../../components/alerts/UnreadAlertNotice';
import { PagedList } from '../../components/base/PagedList';
import { Screen } from '../../components/base/Screen';
import { StateMessage } from '../../components/base/StateMessage';
import { useAlertInbox } from '../../hooks/useAlerts';
import { spacing } from '../../theme/tokens';

function renderAlert({ item }: { item: Alert }): ReactElement {
  return <AlertCard alert={item} />;
}

export function AlertsScreen(): ReactElement {
  const inboxQuery = useAlertInbox();
  const firstPage = inboxQuery.data?.pages[0];

  return (
    <Screen>
      <PagedList
        query={inboxQuery}
        subject="your alerts"
        renderItem={renderAlert}
        header={
          <View style={styles.header}>
            <UnreadAlertNotice alerts={firstPage?.items ?? []} />
            <NotificationPermissionNotice />
            <AlertToggleSection />
            <AlertDeliverySection />
            <InboxHeading firstPage={firstPage} />
          </View>
        }
        emptyState={
          <StateMessage
            icon={ShieldCheck}
            title="No alerts yet"
            message="If something happens to your bike, you'll see it here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
