// A quote, its payment and its confirmation. The payment return link opens this screen.

import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { PaymentControls } from '../../components/insurance/PaymentControls';
import { PurchaseConfirmation } from '../../components/insurance/PurchaseConfirmation';
import { QuoteSummary } from '../../components/insurance/QuoteSummary';
import { useBikes } from '../../hooks/useBikes';
import { usePolicy } from '../../hooks/usePolicies';
import type { RootScreenProps } from '../../navigation/types';

export function CheckoutScreen({
  navigation,
  route,
}: RootScreenProps<'Checkout'>): ReactElement {
  const policyQuery = usePolicy(route.params.policyId);
  const policy = policyQuery.data;
  const bike = useBikes().data?.find(({ id }) => id === policy?.bikeId);

  return (
    <ScrollScreen onRefresh={policyQuery.refetch}>
      {!policy && <QueryFallback query={policyQuery} subject="your payment" />}
      {policy?.status === 'pending' && (
        <>
          <QuoteSummary policy={policy} bike={bike} />
          <PaymentControls
            key={policy.id}
            policy={policy}
            onNewQuote={({ id }) => navigation.setParams({ policyId: id })}
          />
        </>
      )}
      {policy && policy.status !== 'pending' && (
        <PurchaseConfirmation policy={policy} bike={bike} />
      )}
    </ScrollScreen>
  );
}
