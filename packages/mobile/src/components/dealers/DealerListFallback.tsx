// What the dealer list shows while it has no dealers.

import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import type { DealerSearch } from '../../hooks/useDealerSearch';
import { LoadingState } from '../base/LoadingState';
import { QueryFallback } from '../base/QueryFallback';
import { StateMessage } from '../base/StateMessage';

interface DealerListFallbackProps {
  search: DealerSearch;
}

export function DealerListFallback({
  search,
}: DealerListFallbackProps): ReactElement {
  if (search.locationStatus === 'pending') {
    return <LoadingState />;
  }
  if (!search.dealers) {
    return <QueryFallback query={search.query} subject="dealers" />;
  }
  return (
    <StateMessage
      icon={Store}
      title="No dealers listed yet"
      message="Check back soon, or ask the shop that sold you the bike."
    />
  );
}
