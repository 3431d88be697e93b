// A paid policy: its level, its bike and its dates.

import type { Bike, Policy } from '@spokewatch/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatPolicyDate,
  POLICY_TITLE_BY_LEVEL,
} from '../../helpers/policyFormat';
import { spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { GradientCard } from '../base/GradientCard';

interface PolicyCardProps {
  policy: Policy;
  bike: Bike;
}

export function PolicyCard({ policy, bike }: PolicyCardProps): ReactElement {
  const dates = [
    { label: 'Valid from', date: policy.validFrom },
    { label: 'Valid through', date: policy.validTo },
  ];
  return (
    <GradientCard>
      <View style={styles.header}>
        <AppText
          variant="title"
          color="onGradient"
          role="heading"
          style={styles.title}
        >
          {POLICY_TITLE_BY_LEVEL[policy.level]} cover
        </AppText>
        <AppIcon icon={ShieldCheck} size="lg" color="onGradient" />
      </View>
      <AppText variant="caption" color="onGradientSecondary">
        {bike.nickname} · {bike.frameNumber}
      </AppText>
      <View style={styles.dates}>
        {dates.map(({ label, date }) => (
          <View key={label} accessible>
            <AppText variant="label" color="onGradientSecondary">
              {label}
            </AppText>
            <AppText variant="heading" color="onGradient">
              {formatPolicyDate(date)}
            </AppText>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
    marginTop: spacing.xl,
  },
});
