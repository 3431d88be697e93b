import {
  type Bike,
  type Case,
  CASE_STATUSES,
  type CaseKind,
  type CaseStatus,
  DAY_MS,
} from '@spokewatch/shared';

const CLOSED_CASE_DISPLAY_DURATION_MS = DAY_MS;

export const ASSISTANCE_KINDS = [
  'breakdown',
  'theft_assist',
  'accident',
] as const;
export type AssistanceKind = (typeof ASSISTANCE_KINDS)[number];

export const CASE_TITLE_BY_KIND: Record<CaseKind, string> = {
  stolen: 'Theft report',
  breakdown: 'Breakdown',
  theft_assist: 'Theft',
  accident: 'Accident',
};

export interface TimelineStep {
  status: CaseStatus;
  /** Null for a status that the case has not reached. */
  ts: string | null;
}

export function isCaseOpen(bikeCase: Case): boolean {
  return bikeCase.status !== 'closed';
}

/** Returns the history and then the statuses to come. A status that the partner skipped is left out. */
export function listTimelineSteps(bikeCase: Case): TimelineStep[] {
  const laterStatuses = CASE_STATUSES.slice(
    CASE_STATUSES.indexOf(bikeCase.status) + 1
  );
  return [
    ...bikeCase.statusHistory,
    ...laterStatuses.map(status => ({ status, ts: null })),
  ];
}

/** Returns the case to show in place of the form: an open one, or else one whose outcome is recent or still applies. */
export function findCurrentCase(
  cases: Case[],
  bike: Bike,
  nowMs: number
): Case | undefined {
  return (
    cases.find(isCaseOpen) ??
    cases.find(
      ({ outcome, statusHistory }) =>
        (outcome === 'not_recovered' && bike.state === 'stolen') ||
        statusHistory.some(
          ({ ts }) => nowMs - Date.parse(ts) < CLOSED_CASE_DISPLAY_DURATION_MS
        )
    )
  );
}
