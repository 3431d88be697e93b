// The services that a policy level includes.

import type { PolicyLevel } from '@spokewatch/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';

const RECOVERY_BENEFIT = 'A recovery team for a stolen bike';

export const BENEFITS_BY_LEVEL: Record<PolicyLevel, string[]> = {
  theft: [RECOVERY_BENEFIT],
  comprehensive: [
    RECOVERY_BENEFIT,
    'Roadside assistance after a breakdown, a theft or a traffic accident',
    'Brings you and your bike home',
  ],
};

interface PlanBenefitsProps {
  level: PolicyLevel;
}

export function PlanBenefits({ level }: PlanBenefitsProps): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS_BY_LEVEL[level].map(benefit => (
        <View key={benefit} style={styles.row}>
          <AppIcon icon={Check} color="accent" />
          <AppText variant="caption" style={styles.text}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
