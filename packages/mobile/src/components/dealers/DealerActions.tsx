// Opens a dealer in the map app or the phone app.

import type { Dealer } from '@spokewatch/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { createCallUrl, createDirectionsUrl } from '../../helpers/dealerLinks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { CompactButton } from '../base/CompactButton';
import { Notice } from '../base/Notice';

interface DealerActionsProps {
  dealer: Dealer;
}

export function DealerActions({ dealer }: DealerActionsProps): ReactElement {
  const { systemUi } = useAppDependencies();
  const { name, phone } = dealer;
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  function openUrl(url: string, failureMessage: string): void {
    setErrorMessage(undefined);
    systemUi.openUrl(url).catch(() => setErrorMessage(failureMessage));
  }

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        <CompactButton
          icon={Navigation}
          tone="accent"
          label="Directions"
          accessibilityLabel={`Directions to ${name}`}
          onPress={() =>
            openUrl(
              createDirectionsUrl(dealer),
              "We couldn't open a map app. Install one to get directions."
            )
          }
        />
        {phone !== null && (
          <CompactButton
            icon={Phone}
            label="Call"
            accessibilityLabel={`Call ${name}`}
            onPress={() =>
              openUrl(
                createCallUrl(phone),
                `The call didn't start. The number is ${phone}.`
              )
            }
          />
        )}
      </View>
      {errorMessage !== undefined && (
        <Notice icon={CircleAlert} tone="warning" message={errorMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
