// Rows that open the bike's other cases. Renders nothing without one.

import { useNavigation } from '@react-navigation/native';
import { describeCaseProgress } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { CASE_TITLE_BY_KIND } from '../../helpers/cases';
import { formatDateTime } from '../../helpers/timeFormat';
import type { CaseFlow } from '../../hooks/useCaseFlow';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { Section } from '../base/Section';

interface CaseHistoryProps {
  title: string;
  flow: CaseFlow;
}

export function CaseHistory({
  title,
  flow,
}: CaseHistoryProps): ReactElement | null {
  const navigation = useNavigation();
  const cases = flow.cases.filter(bikeCase => bikeCase !== flow.displayedCase);
  if (cases.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {cases.map(bikeCase => (
          <ListRow
            key={bikeCase.id}
            title={CASE_TITLE_BY_KIND[bikeCase.kind]}
            description={formatDateTime(bikeCase.createdAt)}
            value={describeCaseProgress(bikeCase).title}
            onPress={() =>
              navigation.navigate('CaseDetail', { caseId: bikeCase.id })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
