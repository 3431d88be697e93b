// The police report number of a stolen case.

import { MAX_POLICE_REF_LENGTH } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CaseFormValues } from '../../hooks/useCaseForm';
import { FormField } from '../base/FormField';

interface PoliceRefFieldProps {
  form: UseFormReturn<CaseFormValues>;
  hint?: string;
}

export function PoliceRefField({
  form,
  hint,
}: PoliceRefFieldProps): ReactElement {
  return (
    <FormField
      control={form.control}
      name="policeRef"
      label="Police report number (optional)"
      hint={hint}
      invalidMessage={`Type the number from the police report, in up to ${MAX_POLICE_REF_LENGTH} characters.`}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('notes')}
    />
  );
}
