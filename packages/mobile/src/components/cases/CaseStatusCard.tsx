// Where a case stands: its status in a sentence, and its timeline.

import { type Case, describeCaseProgress } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { CASE_TITLE_BY_KIND, listTimelineSteps } from '../../helpers/cases';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { TimelineRow } from './TimelineRow';

interface CaseStatusCardProps {
  bikeCase: Case;
}

export function CaseStatusCard({
  bikeCase,
}: CaseStatusCardProps): ReactElement {
  const bike = useSelectedBike();
  const { description } = describeCaseProgress(bikeCase);
  useAnnouncement(description);

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="textSecondary">
          {CASE_TITLE_BY_KIND[bikeCase.kind]} · {bike.nickname}
        </AppText>
        <AppText variant="title" role="heading">
          {description}
        </AppText>
      </View>
      <View>
        {listTimelineSteps(bikeCase).map(step => (
          <TimelineRow key={step.status} bikeCase={bikeCase} step={step} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.sm },
});
