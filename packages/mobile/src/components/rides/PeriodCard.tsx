// A period's total distance, between the arrows that change the period.

import type { Statistics } from '@spokewatch/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatKilometres, formatRideCount } from '../../helpers/rideFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PeriodSelection } from '../../hooks/usePeriodSelection';
import { spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { GradientCard } from '../base/GradientCard';
import { Touchable } from '../base/Touchable';

interface PeriodCardProps {
  selection: PeriodSelection;
  /** Undefined until the period has loaded. The card keeps its size, so the arrows do not move. */
  totals: Statistics['totals'] | undefined;
}

export function PeriodCard({
  selection,
  totals,
}: PeriodCardProps): ReactElement {
  const { period, title } = selection;
  const distance = totals ? formatKilometres(totals.distanceKm) : '– km';
  const rideCount = totals ? formatRideCount(totals.rideCount) : '– rides';
  const summary = totals && `${title}, ${distance}, ${rideCount}`;
  useAnnouncement(summary);

  return (
    <GradientCard style={styles.card}>
      <Touchable
        aria-label={`Previous ${period}`}
        onPress={selection.showPreviousPeriod}
        style={styles.arrow}
      >
        <AppIcon icon={ChevronLeft} size="lg" color="onGradient" />
      </Touchable>
      <View accessible aria-label={summary ?? title} style={styles.summary}>
        <AppText variant="bodyStrong" color="onGradient" isCentered>
          {title}
        </AppText>
        <AppText
          variant="display"
          color="onGradient"
          isCentered
          maxFontSizeMultiplier={1.5}
        >
          {distance}
        </AppText>
        <AppText variant="caption" color="onGradientSecondary" isCentered>
          {rideCount}
        </AppText>
      </View>
      <Touchable
        aria-label={`Next ${period}`}
        disabled={selection.isCurrentPeriod}
        onPress={selection.showNextPeriod}
        style={styles.arrow}
      >
        <AppIcon icon={ChevronRight} size="lg" color="onGradient" />
      </Touchable>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  summary: { flex: 1, gap: spacing.xs },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
