// Reports the selected bike stolen, and then follows the case.

import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { CaseHistory } from '../../components/cases/CaseHistory';
import { CaseOverview } from '../../components/cases/CaseOverview';
import { PoliceSummary } from '../../components/cases/PoliceSummary';
import { TheftReportForm } from '../../components/cases/TheftReportForm';
import { InsuranceUpsell } from '../../components/insurance/InsuranceUpsell';
import { useCaseFlow } from '../../hooks/useCaseFlow';
import { useIsOffline } from '../../hooks/useIsOffline';

export function ReportStolenScreen(): ReactElement {
  const flow = useCaseFlow(['stolen']);
  const isOffline = useIsOffline();

  // The key starts each view at the top. Offline, the summary is the only action that works, so it comes first.
  return (
    <ScrollScreen key={flow.view} onRefresh={flow.refreshData}>
      {isOffline && <PoliceSummary />}
      {flow.view === 'fallback' && (
        <QueryFallback query={flow.casesQuery} subject="your reports" />
      )}
      {flow.view === 'upsell' && <InsuranceUpsell requiredLevel="theft" />}
      {flow.view === 'form' && <TheftReportForm flow={flow} />}
      {flow.displayedCase && <CaseOverview bikeCase={flow.displayedCase} />}
      {flow.displayedCase?.status === 'closed' && (
        <Button
          label="Make a new report"
          variant="dangerSecondary"
          onPress={flow.startNewCase}
        />
      )}
      {!isOffline && <PoliceSummary />}
      <CaseHistory title="Earlier reports" flow={flow} />
    </ScrollScreen>
  );
}
