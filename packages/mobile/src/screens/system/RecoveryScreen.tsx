// Shown in place of the app after a render error.

import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/base/Button';
import type { FallbackProps } from '../../components/base/ErrorBoundary';
import { StateMessage } from '../../components/base/StateMessage';
import { useAppServices } from '../../context/AppServicesContext';
import { useAppTheme } from '../../context/AppThemeContext';
import { spacing } from '../../theme/tokens';

export function RecoveryScreen({ onReset }: FallbackProps): ReactElement {
  const { colors } = useAppTheme();
  const { queryCache } = useAppServices();

  async function resetWithEmptyCache(): Promise<void> {
    await queryCache.clear();
    onReset();
  }

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          icon={Wrench}
          tone="warning"
          title="Something went wrong"
          message="Your bike is still being tracked. If this keeps happening, download your data again."
        >
          <Button label="Try again" onPress={onReset} />
          <Button
            label="Download my data again"
            variant="plain"
            onPress={resetWithEmptyCache}
          />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
