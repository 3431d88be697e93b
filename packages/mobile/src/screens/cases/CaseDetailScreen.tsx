// One case of the selected bike.

import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { CaseOverview } from '../../components/cases/CaseOverview';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useCases } from '../../hooks/useCases';
import type { RootScreenProps } from '../../navigation/types';

export function CaseDetailScreen({
  route,
}: RootScreenProps<'CaseDetail'>): ReactElement {
  const casesQuery = useCases(useSelectedBike().id);
  const bikeCase = casesQuery.data?.find(
    ({ id }) => id === route.params.caseId
  );
  return (
    <ScrollScreen onRefresh={casesQuery.refetch}>
      {bikeCase ? (
        <CaseOverview bikeCase={bikeCase} />
      ) : (
        <QueryFallback query={casesQuery} subject="this case" />
      )}
    </ScrollScreen>
  );
}
