// What a screen shows while a query has no data: a spinner, or the error with a retry button.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../helpers/errorMessages';
import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { StateMessage } from './StateMessage';

interface QueryFallbackProps {
  query: { error: Error | null; refetch(): unknown };
  /** Completes "Couldn't load …", such as `your rides`. */
  subject: string;
}

export function QueryFallback({
  query,
  subject,
}: QueryFallbackProps): ReactElement {
  if (!query.error) {
    return <LoadingState />;
  }
  return (
    <StateMessage
      icon={CloudOff}
      tone="neutral"
      title={`Couldn't load ${subject}`}
      message={getUserMessage(query.error)}
    >
      <Button label="Try again" variant="secondary" onPress={query.refetch} />
    </StateMessage>
  );
}
