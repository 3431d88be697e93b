// The end of a checkout. An old payment return link also leads here, with a lapsed policy.

import type { Bike, Policy } from '@spokewatch/shared';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import {
  formatPolicyDate,
  POLICY_TITLE_BY_LEVEL,
} from '../../helpers/policyFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFinishCheckout } from '../../hooks/useFinishCheckout';
import { Button } from '../base/Button';
import { StateMessage } from '../base/StateMessage';

interface PurchaseConfirmationProps {
  policy: Policy;
  bike: Bike | undefined;
}

function describePurchase(
  policy: Policy,
  bike: Bike | undefined
): { title: string; message: string } {
  const subject = `${POLICY_TITLE_BY_LEVEL[policy.level]} cover for ${bike?.nickname ?? 'your bike'}`;
  if (policy.status === 'lapsed') {
    return {
      title: 'This policy has ended',
      message: `${subject} has run out or been upgraded.`,
    };
  }
  return {
    title: policy.inForce ? "You're covered" : 'Your cover is renewed',
    message: `${subject} runs from ${formatPolicyDate(policy.validFrom)} through ${formatPolicyDate(policy.validTo)}.`,
  };
}

export function PurchaseConfirmation({
  policy,
  bike,
}: PurchaseConfirmationProps): ReactElement {
  const finishCheckout = useFinishCheckout(bike);
  const { title, message } = describePurchase(policy, bike);
  const isActive = policy.status === 'active';
  useAnnouncement(title);

  return (
    <StateMessage
      icon={isActive ? ShieldCheck : Shield}
      tone={isActive ? 'accent' : 'neutral'}
      title={title}
      message={message}
    >
      <Button label="Done" onPress={finishCheckout} />
    </StateMessage>
  );
}
