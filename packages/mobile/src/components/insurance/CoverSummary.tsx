// The selected bike's cover today, and what follows it.

import type { Policy } from '@spokewatch/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import {
  formatPolicyDate,
  formatPolicyPeriod,
  POLICY_TITLE_BY_LEVEL,
} from '../../helpers/policyFormat';
import { Card } from '../base/Card';
import { Notice } from '../base/Notice';
import { PageHeading } from '../base/PageHeading';
import { PlanBenefits } from './PlanBenefits';
import { PolicyCard } from './PolicyCard';

interface CoverSummaryProps {
  /** Latest first. */
  policies: Policy[];
}

export function CoverSummary({ policies }: CoverSummaryProps): ReactElement {
  const bike = useSelectedBike();
  const currentPolicy = policies.find(policy => policy.inForce);
  const renewal = policies.find(
    policy => policy.status === 'active' && !policy.inForce
  );
  const lapsedPolicy = policies.find(policy => policy.status === 'lapsed');

  if (!currentPolicy) {
    return (
      <PageHeading
        title="Insure your bike"
        description={
          lapsedPolicy
            ? `The cover for ${bike.nickname} ended on ${formatPolicyDate(lapsedPolicy.validTo)}.`
            : `Cover for ${bike.nickname} starts as soon as you've paid, and lasts a year.`
        }
      />
    );
  }
  return (
    <>
      <PolicyCard policy={currentPolicy} bike={bike} />
      {currentPolicy.renewable && (
        <Notice
          icon={CalendarClock}
          tone="warning"
          message={`Your last day of cover is ${formatPolicyDate(currentPolicy.validTo)}. It doesn't renew by itself.`}
        />
      )}
      {renewal && (
        <Notice
          icon={CalendarClock}
          tone="accent"
          message={`Renewed with ${POLICY_TITLE_BY_LEVEL[renewal.level]} cover for ${formatPolicyPeriod(renewal)}.`}
        />
      )}
      {!currentPolicy.renewable && (
        <Card>
          <PlanBenefits level={currentPolicy.level} />
        </Card>
      )}
    </>
  );
}
