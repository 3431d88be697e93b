// Offers to call the emergency services. It needs no insurance or connection.

import { useMutation } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { CompactButton } from '../base/CompactButton';

const EMERGENCY_NUMBER = '112';

export function EmergencyCallCard(): ReactElement {
  const { systemUi } = useAppDependencies();
  const startCall = useMutation({
    mutationFn: () => systemUi.openUrl(`tel:${EMERGENCY_NUMBER}`),
  });
  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong" style={styles.message}>
        {startCall.isError
          ? `The call didn't start. Dial ${EMERGENCY_NUMBER} from any phone.`
          : 'If anyone is hurt, call the emergency services first.'}
      </AppText>
      <CompactButton
        icon={Phone}
        tone="warning"
        label={`Call ${EMERGENCY_NUMBER}`}
        accessibilityLabel={`Call ${EMERGENCY_NUMBER}, the emergency number`}
        onPress={startCall.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  // With large text the button no longer fits beside this basis, and wraps below it.
  message: { flexGrow: 1, flexBasis: 140 },
});
