import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Case, CreateCaseRequestSchema } from '@spokewatch/shared';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

const CaseFormSchema = v.pick(CreateCaseRequestSchema, [
  'notes',
  'policeRef',
  'callbackPhone',
]);
export type CaseFormValues = v.InferOutput<typeof CaseFormSchema>;

/** The text fields of `bikeCase`, or of a new case. */
export function useCaseForm(bikeCase?: Case): UseFormReturn<CaseFormValues> {
  return useForm({
    resolver: valibotResolver(CaseFormSchema),
    defaultValues: {
      notes: bikeCase?.notes ?? '',
      policeRef: bikeCase?.policeRef ?? '',
      callbackPhone: bikeCase?.callbackPhone ?? '',
    },
  });
}
