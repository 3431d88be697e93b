// Requests roadside assistance for the selected bike, and then follows the case.

import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { AssistanceForm } from '../../components/cases/AssistanceForm';
import { CaseHistory } from '../../components/cases/CaseHistory';
import { CaseOverview } from '../../components/cases/CaseOverview';
import { EmergencyCallCard } from '../../components/cases/EmergencyCallCard';
import { InsuranceUpsell } from '../../components/insurance/InsuranceUpsell';
import { ASSISTANCE_KINDS } from '../../helpers/cases';
import { useCaseFlow } from '../../hooks/useCaseFlow';

export function AssistanceScreen(): ReactElement {
  const flow = useCaseFlow(ASSISTANCE_KINDS);

  // The key starts each view at the top.
  return (
    <ScrollScreen key={flow.view} onRefresh={flow.refreshData}>
      <EmergencyCallCard />
      {flow.view === 'fallback' && (
        <QueryFallback query={flow.casesQuery} subject="your requests" />
      )}
      {flow.view === 'upsell' && (
        <InsuranceUpsell requiredLevel="comprehensive" />
      )}
      {flow.view === 'form' && <AssistanceForm flow={flow} />}
      {flow.displayedCase && (
        <>
          <CaseOverview bikeCase={flow.displayedCase} />
          <Button
            label="Make a new request"
            variant="plain"
            onPress={flow.startNewCase}
          />
        </>
      )}
      <CaseHistory title="Other requests" flow={flow} />
    </ScrollScreen>
  );
}
