// Creates links to the selected bike's live location, and lists the active ones.

import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { Section } from '../../components/base/Section';
import { CreateShareCard } from '../../components/shares/CreateShareCard';
import { ShareCard } from '../../components/shares/ShareCard';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useShares } from '../../hooks/useShares';

export function ShareLocationScreen(): ReactElement {
  const bike = useSelectedBike();
  const sharesQuery = useShares(bike.id);
  const shares = sharesQuery.data;

  return (
    <ScrollScreen onRefresh={sharesQuery.refetch}>
      <CreateShareCard bike={bike} />
      <Section title="Active links">
        {!shares && <QueryFallback query={sharesQuery} subject="your links" />}
        {shares?.length === 0 && (
          <AppText color="textSecondary">
            You aren't sharing this bike. Links you create appear here, and you
            can revoke them at any time.
          </AppText>
        )}
        {shares?.map(share => (
          <ShareCard key={share.id} share={share} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
