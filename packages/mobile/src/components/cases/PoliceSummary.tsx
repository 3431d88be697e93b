// A text about the selected bike to share with the police. It needs no insurance or connection, and creates no case.

import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { formatPoliceSummary } from '../../helpers/policeSummary';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { ErrorNotice } from '../base/ErrorNotice';
import { Section } from '../base/Section';

export function PoliceSummary(): ReactElement {
  const { systemUi } = useAppDependencies();
  const bike = useSelectedBike();
  const position = useLatestPosition(bike.id).data?.position ?? null;
  const summary = formatPoliceSummary(bike, position);
  const shareSummary = useMutation({
    mutationFn: () => systemUi.shareText(summary),
  });

  return (
    <Section
      title="For the police"
      footer="Sharing this doesn't contact the recovery team."
    >
      <Card>
        <AppText variant="caption" selectable>
          {summary}
        </AppText>
        <ErrorNotice error={shareSummary.error} />
        <Button
          label="Share with the police"
          variant="secondary"
          icon={Share2}
          onPress={shareSummary.mutate}
        />
      </Card>
    </Section>
  );
}
