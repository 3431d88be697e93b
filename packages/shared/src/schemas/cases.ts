import * as v from 'valibot';
import {
  createListSchema,
  createPageSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  PageQuerySchema,
  TextSchema,
  TimestampSchema,
} from './common';
import { type PolicyLevel, PolicyLevelSchema } from './policies';
import { PositionSchema } from './positions';

export const MAX_CASE_NOTES_LENGTH = 2000;
export const MAX_POLICE_REF_LENGTH = 100;

export const CaseKindSchema = v.picklist([
  'stolen',
  'breakdown',
  'theft_assist',
  'accident',
]);
export type CaseKind = v.InferOutput<typeof CaseKindSchema>;

/** Returns whether a policy of `level` covers cases of `kind`. */
export function isCaseKindCovered(kind: CaseKind, level: PolicyLevel): boolean {
  return kind === 'stolen' || level === 'comprehensive';
}

/** In order. A case's status only moves forward. */
export const CASE_STATUSES = [
  'submitted',
  'accepted',
  'in_progress',
  'resolved',
  'closed',
] as const;
export const CaseStatusSchema = v.picklist(CASE_STATUSES);
export type CaseStatus = v.InferOutput<typeof CaseStatusSchema>;

export const CaseOutcomeSchema = v.picklist([
  'recovered',
  'not_recovered',
  'withdrawn',
]);
export type CaseOutcome = v.InferOutput<typeof CaseOutcomeSchema>;

export const CaseNotesSchema = v.pipe(
  TextSchema,
  v.maxCodePoints(MAX_CASE_NOTES_LENGTH)
);
/** The empty string means none. */
export const PoliceRefSchema = v.pipe(
  TextSchema,
  v.maxCodePoints(MAX_POLICE_REF_LENGTH)
);
/** The empty string means none. */
export const CallbackPhoneSchema = v.pipe(
  TextSchema,
  v.maxLength(30),
  v.regex(
    /^$|^(?:[+\s()./-]*\d){5,}[\s)]*$/,
    'Invalid phone number: Expected at least 5 digits and only the separators + ( ) . / -'
  )
);

export const CreateCaseRequestSchema = v.object({
  bikeId: IdSchema,
  kind: CaseKindSchema,
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  notes: v.optional(CaseNotesSchema),
  policeRef: v.nullish(PoliceRefSchema),
  callbackPhone: v.nullish(CallbackPhoneSchema),
});
export type CreateCaseRequest = v.InferOutput<typeof CreateCaseRequestSchema>;

export const UpdateCaseRequestSchema = v.pick(CreateCaseRequestSchema, [
  'notes',
  'policeRef',
]);
export type UpdateCaseRequest = v.InferOutput<typeof UpdateCaseRequestSchema>;

export const CaseSchema = v.object({
  id: IdSchema,
  bikeId: IdSchema,
  kind: CaseKindSchema,
  status: CaseStatusSchema,
  outcome: v.nullable(CaseOutcomeSchema),
  lat: v.number(),
  lon: v.number(),
  notes: v.string(),
  policeRef: v.nullable(v.string()),
  callbackPhone: v.nullable(v.string()),
  createdAt: TimestampSchema,
  statusHistory: v.array(
    v.object({ status: CaseStatusSchema, ts: TimestampSchema })
  ),
});
export type Case = v.InferOutput<typeof CaseSchema>;

export const CaseListSchema = createListSchema(CaseSchema);

export const PartnerCaseSchema = v.object({
  ...CaseSchema.entries,
  frameNumber: v.string(),
  ownerEmail: v.string(),
  policyLevel: PolicyLevelSchema,
  policyPaidAt: TimestampSchema,
});
export type PartnerCase = v.InferOutput<typeof PartnerCaseSchema>;

export const PartnerCasePageSchema = createPageSchema(PartnerCaseSchema);
export const PartnerPositionPageSchema = createPageSchema(PositionSchema);

export const PartnerCaseListQuerySchema = v.object({
  ...PageQuerySchema.entries,
  status: v.optional(CaseStatusSchema),
});
export type PartnerCaseListQuery = v.InferOutput<
  typeof PartnerCaseListQuerySchema
>;

export const PartnerCaseUpdateRequestSchema = v.object({
  status: CaseStatusSchema,
  outcome: v.optional(CaseOutcomeSchema),
});
export type PartnerCaseUpdateRequest = v.InferOutput<
  typeof PartnerCaseUpdateRequestSchema
>;

export type CaseProgress = Pick<Case, 'kind' | 'status' | 'outcome'>;

const TITLE_BY_STATUS: Record<CaseStatus, string> = {
  submitted: 'Submitted',
  accepted: 'Accepted',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

const RECOVERY_DESCRIPTION_BY_STATUS: Record<CaseStatus, string> = {
  submitted: 'Your report is waiting for the recovery team.',
  accepted: 'The recovery team has taken on your case.',
  in_progress: 'The recovery team is looking for your bike.',
  resolved: 'The recovery team has finished its search.',
  closed: 'The recovery team has closed your case.',
};

const ASSISTANCE_DESCRIPTION_BY_STATUS: Record<CaseStatus, string> = {
  submitted: 'Your request is waiting for the assistance team.',
  accepted: 'The assistance team has taken on your request.',
  in_progress: 'The assistance team is working on getting you home.',
  resolved: 'The assistance team has finished helping you.',
  closed: 'The assistance team has closed your request.',
};

const DESCRIPTION_BY_OUTCOME: Record<CaseOutcome, string> = {
  recovered: 'Good news: your bike has been recovered.',
  not_recovered: "We're sorry, your bike wasn't recovered.",
  withdrawn: 'This case was withdrawn, so the team has stopped working on it.',
};

/** Returns the owner's wording of a status, which the app and the status emails share. */
export function describeCaseProgress({ kind, status, outcome }: CaseProgress): {
  title: string;
  description: string;
} {
  const descriptionByStatus =
    kind === 'stolen'
      ? RECOVERY_DESCRIPTION_BY_STATUS
      : ASSISTANCE_DESCRIPTION_BY_STATUS;
  return {
    title: TITLE_BY_STATUS[status],
    description: outcome
      ? DESCRIPTION_BY_OUTCOME[outcome]
      : descriptionByStatus[status],
  };
}
