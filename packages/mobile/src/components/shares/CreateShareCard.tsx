// Creates a link for a chosen duration and opens the system share sheet.

import {
  type Bike,
  SHARE_DURATIONS_HOURS,
  type ShareDurationHours,
} from '@spokewatch/shared';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCreateShare } from '../../hooks/useShares';
import { useShareSheet } from '../../hooks/useShareSheet';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { ErrorNotice } from '../base/ErrorNotice';
import { SegmentedControl } from '../base/SegmentedControl';

const LABEL_BY_DURATION_HOURS: Record<ShareDurationHours, string> = {
  1: '1 hour',
  24: '24 hours',
  168: '7 days',
};
const DURATION_SEGMENTS = SHARE_DURATIONS_HOURS.map(value => ({
  value,
  label: LABEL_BY_DURATION_HOURS[value],
}));

interface CreateShareCardProps {
  bike: Bike;
}

export function CreateShareCard({ bike }: CreateShareCardProps): ReactElement {
  const isOffline = useIsOffline();
  const [durationHours, setDurationHours] = useState<ShareDurationHours>(1);
  const creation = useCreateShare(bike.id);
  const shareSheet = useShareSheet();

  function createAndSendShare(): void {
    creation.mutate(durationHours, {
      onSuccess: share => shareSheet.mutate(share.url),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.group}>
        <AppText variant="title" role="heading">
          Let someone follow {bike.nickname}
        </AppText>
        <AppText color="textSecondary">
          Anyone with the link sees where the bike is, and nothing else. They
          don't need the app.
        </AppText>
      </View>
      <View style={styles.group}>
        <AppText variant="captionStrong">The link works for</AppText>
        <SegmentedControl
          label="Duration"
          segments={DURATION_SEGMENTS}
          value={durationHours}
          onValueChange={setDurationHours}
        />
      </View>
      <ErrorNotice error={creation.error ?? shareSheet.error} />
      <Button
        label="Create link"
        icon={Share2}
        isLoading={creation.isPending}
        isDisabled={isOffline}
        onPress={createAndSendShare}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  group: { gap: spacing.sm },
});
