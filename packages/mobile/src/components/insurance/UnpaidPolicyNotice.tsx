// Leads back to a payment that is unsettled or has failed. Renders nothing without one.

import { useNavigation } from '@react-navigation/native';
import type { Policy } from '@spokewatch/shared';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { POLICY_TITLE_BY_LEVEL } from '../../helpers/policyFormat';
import { Notice } from '../base/Notice';

interface UnpaidPolicyNoticeProps {
  policies: Policy[];
}

export function UnpaidPolicyNotice({
  policies,
}: UnpaidPolicyNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const policy = policies.find(({ status }) => status === 'pending');
  if (!policy || policy.paymentStatus === null) {
    return null;
  }
  const hasFailed = policy.paymentStatus === 'failed';
  const subject = `Your payment for ${POLICY_TITLE_BY_LEVEL[policy.level]} cover`;
  return (
    <Notice
      icon={CreditCard}
      tone="warning"
      message={
        hasFailed
          ? `${subject} didn't go through.`
          : `${subject} isn't finished. You can choose another plan once it has been cancelled or has expired.`
      }
      action={{
        label: hasFailed ? 'Retry' : 'Finish payment',
        onPress: () => navigation.navigate('Checkout', { policyId: policy.id }),
      }}
    />
  );
}
