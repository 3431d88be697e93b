// Withdraws an open case, after a confirmation.

import type { Case } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { ConfirmationOptions } from '../../dependencies/system';
import { useWithdrawCase } from '../../hooks/useCases';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';

const STOLEN_CASE_CONFIRMATION: ConfirmationOptions = {
  title: 'Do you have your bike back?',
  message: 'This closes the case, and the recovery team stops looking.',
  confirmLabel: 'Close case',
  cancelLabel: 'Keep looking',
  isDestructive: true,
};

const ASSISTANCE_CASE_CONFIRMATION: ConfirmationOptions = {
  title: 'Cancel this request?',
  message: "The assistance team won't come to you.",
  confirmLabel: 'Cancel request',
  cancelLabel: 'Keep request',
  isDestructive: true,
};

interface WithdrawCaseButtonProps {
  bikeCase: Case;
}

export function WithdrawCaseButton({
  bikeCase,
}: WithdrawCaseButtonProps): ReactElement {
  const { systemUi } = useAppDependencies();
  const isOffline = useIsOffline();
  const withdrawCase = useWithdrawCase();
  const isStolenCase = bikeCase.kind === 'stolen';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await systemUi.confirmAction(
      isStolenCase ? STOLEN_CASE_CONFIRMATION : ASSISTANCE_CASE_CONFIRMATION
    );
    if (isConfirmed) {
      withdrawCase.mutate(bikeCase.id);
    }
  }

  return (
    <>
      <ErrorNotice error={withdrawCase.error} />
      <Button
        label={isStolenCase ? 'I found my bike' : 'Cancel request'}
        variant="secondary"
        onPress={confirmWithdrawal}
        isLoading={withdrawCase.isPending}
        isDisabled={isOffline}
      />
    </>
  );
}
