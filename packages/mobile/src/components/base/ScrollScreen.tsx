// A Screen whose content scrolls, as a column with even gaps.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { spacing } from '../../theme/tokens';
import { Screen } from './Screen';

interface ScrollScreenProps {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function ScrollScreen({
  onRefresh,
  children,
}: ScrollScreenProps): ReactElement {
  const contentStyle = useScrollContentStyle(spacing.lg);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
