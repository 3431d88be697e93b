// An active share: its remaining time, and the buttons that send and revoke it.

import type { LocationShare } from '@spokewatch/shared';
import Link from 'lucide-react-native/icons/link-2';
import LinkOff from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { formatRemainingTime } from '../../helpers/shareFormat';
import { formatDateTime } from '../../helpers/timeFormat';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRevokeShare, useShareUrl } from '../../hooks/useShares';
import { useShareSheet } from '../../hooks/useShareSheet';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { CompactButton } from '../base/CompactButton';
import { ErrorNotice } from '../base/ErrorNotice';
import { IconCircle } from '../base/IconCircle';

interface ShareCardProps {
  share: LocationShare;
}

export function ShareCard({ share }: ShareCardProps): ReactElement {
  const { systemUi } = useAppDependencies();
  const isOffline = useIsOffline();
  const nowMs = useCurrentTimeMs();
  const url = useShareUrl(share.id);
  const shareSheet = useShareSheet();
  const revocation = useRevokeShare(share);
  const expiryText = formatDateTime(share.expiresAt);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await systemUi.confirmAction({
      title: 'Revoke this link?',
      message: 'Anyone who has it will no longer see your bike.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconCircle icon={Link} />
        <View style={styles.text}>
          <AppText variant="heading">
            {formatRemainingTime(share, nowMs)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Until {expiryText}
          </AppText>
        </View>
      </View>
      <ErrorNotice error={revocation.error ?? shareSheet.error} />
      <View style={styles.actions}>
        {url !== undefined && (
          <CompactButton
            icon={Share2}
            label="Send again"
            accessibilityLabel={`Send again the link that ends ${expiryText}`}
            onPress={() => shareSheet.mutate(url)}
          />
        )}
        <CompactButton
          icon={LinkOff}
          tone="danger"
          label={revocation.isPending ? 'Revoking…' : 'Revoke'}
          accessibilityLabel={`Revoke the link that ends ${expiryText}`}
          isDisabled={isOffline || revocation.isPending}
          onPress={confirmRevocation}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
