// The state that Report Stolen and Assistance share: which view to show, and the form of a new case.

import {
  type Case,
  type CaseKind,
  type Coordinates,
  isCaseKindCovered,
} from '@spokewatch/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSelectedBike } from '../context/SelectedBikeContext';
import { findCurrentCase } from '../helpers/cases';
import { hasErrorCode } from '../services/requestError';
import { type CaseFormValues, useCaseForm } from './useCaseForm';
import { useCases, useSubmitCase } from './useCases';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { usePickedLocation } from './usePickedLocation';
import { useBikePolicies } from './usePolicies';

type CaseFlowView = 'fallback' | 'case' | 'upsell' | 'form';

export interface CaseFlow {
  view: CaseFlowView;
  casesQuery: UseQueryResult<Case[]>;
  /** The bike's cases of the flow's kinds, newest first. */
  cases: Case[];
  /** Set when `view` is `case`. */
  displayedCase: Case | undefined;
  form: UseFormReturn<CaseFormValues>;
  isSubmitting: boolean;
  submitError: Error | null;
  submitCase(
    kind: CaseKind,
    location: Coordinates,
    values: CaseFormValues
  ): void;
  /** Shows the form in place of `displayedCase`. */
  startNewCase(): void;
  refreshData(): Promise<unknown>;
}

export function useCaseFlow(kinds: readonly CaseKind[]): CaseFlow {
  const bike = useSelectedBike();
  const casesQuery = useCases(bike.id);
  const policiesQuery = useBikePolicies(bike.id);
  const submission = useSubmitCase();
  // The form outlives its view, so that typed text survives an upsell and a purchase.
  const form = useCaseForm();
  const { clearPickedLocation } = usePickedLocation();
  const [dismissedCaseId, setDismissedCaseId] = useState<string | null>(null);

  const cases = (casesQuery.data ?? []).filter(({ kind }) =>
    kinds.includes(kind)
  );
  const currentCase = findCurrentCase(cases, bike, useCurrentTimeMs());
  const displayedCase =
    currentCase?.id === dismissedCaseId ? undefined : currentCase;
  const isRefused = hasErrorCode(submission.error, 'insurance_required');

  /** Policies that failed to load do not block the form, because the server checks the cover. */
  function isCoverMissing(): boolean {
    if (isRefused && submission.submittedAt >= policiesQuery.dataUpdatedAt) {
      return true;
    }
    if (!policiesQuery.data) {
      return false;
    }
    const policy = policiesQuery.data.find(({ inForce }) => inForce);
    return (
      !policy || !kinds.every(kind => isCaseKindCovered(kind, policy.level))
    );
  }

  function selectView(): CaseFlowView {
    if (displayedCase) {
      return 'case';
    }
    const isStolenCaseMissing =
      kinds.includes('stolen') && bike.state === 'stolen' && !casesQuery.data;
    if (
      !casesQuery.isFetched ||
      !policiesQuery.isFetched ||
      isStolenCaseMissing
    ) {
      return 'fallback';
    }
    return isCoverMissing() ? 'upsell' : 'form';
  }

  const view = selectView();
  useDiscardConfirmation(form.formState.isDirty && view !== 'case');

  return {
    view,
    casesQuery,
    cases,
    displayedCase,
    form,
    isSubmitting: submission.isPending,
    submitError: isRefused ? null : submission.error,
    submitCase(kind, { lat, lon }, values) {
      submission.mutate(
        { ...values, bikeId: bike.id, kind, lat, lon },
        {
          onSuccess() {
            form.reset();
            setDismissedCaseId(null);
          },
        }
      );
    },
    startNewCase() {
      submission.reset();
      clearPickedLocation();
      setDismissedCaseId(currentCase?.id ?? null);
    },
    refreshData: () =>
      Promise.all([casesQuery.refetch(), policiesQuery.refetch()]),
  };
}
