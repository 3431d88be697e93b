import { SECOND_MS } from '@spokewatch/shared';
import { useEffect, useState } from 'react';
import { useIsAppActive } from './useIsAppActive';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

/** Re-renders the caller periodically, so that an age or a countdown stays current without new data. */
export function useCurrentTimeMs(): number {
  const isAppActive = useIsAppActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    setNowMs(Date.now());
    const interval = setInterval(
      () => setNowMs(Date.now()),
      UPDATE_INTERVAL_MS
    );
    return () => clearInterval(interval);
  }, [isAppActive]);

  return nowMs;
}
