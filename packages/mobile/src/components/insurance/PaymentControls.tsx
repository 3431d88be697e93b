// The state of a pending policy's payment, and the button that starts, resumes or retries it.

import type { Policy } from '@spokewatch/shared';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { formatPrice } from '../../helpers/policyFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePayPolicy, useRequestQuote } from '../../hooks/usePolicies';
import { hasErrorCode } from '../../services/requestError';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { Notice } from '../base/Notice';

interface PaymentControlsProps {
  policy: Policy;
  onNewQuote(policy: Policy): void;
}

function describePayment(policy: Policy): {
  message?: string;
  buttonLabel: string;
} {
  switch (policy.paymentStatus) {
    case 'pending':
      return {
        message:
          "We're waiting for your payment. If you've already paid, this screen updates by itself.",
        buttonLabel: 'Open payment page',
      };
    case 'failed':
      return {
        message:
          "Your payment didn't go through, so this cover hasn't started. We won't try your card again unless you retry.",
        buttonLabel: 'Retry',
      };
    default:
      return {
        buttonLabel: `Pay ${formatPrice(policy.priceCents, policy.currency)}`,
      };
  }
}

export function PaymentControls({
  policy,
  onNewQuote,
}: PaymentControlsProps): ReactElement {
  const isOffline = useIsOffline();
  const payPolicy = usePayPolicy(policy.id);
  const requestQuote = useRequestQuote();
  const { message, buttonLabel } = describePayment(policy);
  useAnnouncement(message);

  if (hasErrorCode(payPolicy.error, 'quote_expired')) {
    return (
      <>
        <ErrorNotice error={requestQuote.error ?? payPolicy.error} />
        <Button
          label="Get a new quote"
          onPress={() =>
            requestQuote.mutate(
              { bikeId: policy.bikeId, level: policy.level },
              { onSuccess: onNewQuote }
            )
          }
          isLoading={requestQuote.isPending}
          isDisabled={isOffline}
        />
      </>
    );
  }
  return (
    <>
      {message !== undefined && !payPolicy.error && (
        <Notice
          icon={CreditCard}
          tone={policy.paymentStatus === 'failed' ? 'warning' : 'neutral'}
          message={message}
        />
      )}
      <ErrorNotice error={payPolicy.error} />
      <Button
        label={buttonLabel}
        onPress={payPolicy.mutate}
        isLoading={payPolicy.isPending}
        isDisabled={isOffline}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        You enter your card on the payment provider's page. You pay once, and
        nothing renews automatically.
      </AppText>
    </>
  );
}
