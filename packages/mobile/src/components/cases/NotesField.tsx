// The owner's notes for the recovery or assistance team.

import { MAX_CASE_NOTES_LENGTH } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CaseFormValues } from '../../hooks/useCaseForm';
import { FormField } from '../base/FormField';

interface NotesFieldProps {
  form: UseFormReturn<CaseFormValues>;
  hint?: string;
}

export function NotesField({ form, hint }: NotesFieldProps): ReactElement {
  return (
    <FormField
      control={form.control}
      name="notes"
      label="Notes (optional)"
      hint={hint}
      invalidMessage={`Use plain text of up to ${MAX_CASE_NOTES_LENGTH} characters.`}
      multiline
    />
  );
}
