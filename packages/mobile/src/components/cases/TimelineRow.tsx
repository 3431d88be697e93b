// One status of a case's timeline, with the line to the next one.

import { type Case, describeCaseProgress } from '@spokewatch/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import type { TimelineStep } from '../../helpers/cases';
import { formatDateTime } from '../../helpers/timeFormat';
import { radius, spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';

const INDICATOR_DIAMETER = 22;

interface TimelineRowProps {
  bikeCase: Case;
  step: TimelineStep;
}

export function TimelineRow({
  bikeCase,
  step: { status, ts },
}: TimelineRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { title } = describeCaseProgress({ ...bikeCase, status });
  const isReached = ts !== null;
  const isPast = isReached && status !== bikeCase.status;
  const isLast = status === 'closed';
  const timeText = isReached ? formatDateTime(ts) : 'not yet';

  return (
    <View accessible aria-label={`${title}, ${timeText}`} style={styles.row}>
      <View style={styles.indicatorColumn}>
        <View
          style={[
            styles.indicator,
            isReached
              ? { backgroundColor: colors.accent, borderColor: colors.accent }
              : { borderColor: colors.outline },
          ]}
        >
          {isReached && <AppIcon icon={Check} size="sm" color="onAccent" />}
        </View>
        {!isLast && (
          <View
            style={[
              styles.line,
              { backgroundColor: isPast ? colors.accent : colors.separator },
            ]}
          />
        )}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText
          variant={isReached ? 'bodyStrong' : 'body'}
          color={isReached ? 'text' : 'textSecondary'}
        >
          {title}
        </AppText>
        {isReached && (
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  indicatorColumn: { alignItems: 'center' },
  indicator: {
    width: INDICATOR_DIAMETER,
    height: INDICATOR_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
  line: { flex: 1, width: 2 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  spacedText: { paddingBottom: spacing.lg },
});
