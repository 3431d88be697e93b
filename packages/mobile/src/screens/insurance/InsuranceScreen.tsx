// The selected bike's policy, and the plans that it can buy, upgrade to or renew.

import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { CoverSummary } from '../../components/insurance/CoverSummary';
import { PlanPicker } from '../../components/insurance/PlanPicker';
import { UnpaidPolicyNotice } from '../../components/insurance/UnpaidPolicyNotice';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { listPlanOffers } from '../../helpers/planOffers';
import { useBikePolicies, usePlans } from '../../hooks/usePolicies';
import type { RootScreenProps } from '../../navigation/types';

export function InsuranceScreen({
  route,
}: RootScreenProps<'Insurance'>): ReactElement {
  const policiesQuery = useBikePolicies(useSelectedBike().id);
  const plansQuery = usePlans();
  const policies = policiesQuery.data;
  const plans = plansQuery.data;

  function refreshData(): Promise<unknown> {
    return Promise.all([policiesQuery.refetch(), plansQuery.refetch()]);
  }

  return (
    <ScrollScreen onRefresh={refreshData}>
      {policies && <CoverSummary policies={policies} />}
      {policies && <UnpaidPolicyNotice policies={policies} />}
      {policies && plans ? (
        <PlanPicker
          offers={listPlanOffers(plans, policies)}
          defaultLevel={route.params?.level ?? policies[0]?.level}
        />
      ) : (
        <QueryFallback
          query={{
            error: policiesQuery.error ?? plansQuery.error,
            refetch: refreshData,
          }}
          subject={policies ? 'the plans' : 'your insurance'}
        />
      )}
    </ScrollScreen>
  );
}
