// Polls the shared position until the share ends.

import { createBikeMap } from './bikeMap.js';
import {
  setConnectionNoticeVisible,
  showFixAge,
  showMissingFix,
  showShareEnded,
} from './statusPanel.js';

// A request that times out skips one poll, so an ended share still shows within 15 s.
const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 9000;
const HTTP_STATUS_GONE = 410;

const settings = JSON.parse(document.getElementById('settings').textContent);

/** The last response body. Undefined until the first request succeeds. */
let share;
/** The server's time minus the viewer's, whose clock can be wrong. */
let clockOffsetMs = 0;
let isRequestPending = false;
let bikeMap;

async function fetchShare() {
  const response = await fetch(`${location.pathname}/position`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok && response.status !== HTTP_STATUS_GONE) {
    throw new Error(`The position request returned status ${response.status}`);
  }
  clockOffsetMs = Date.parse(response.headers.get('Date')) - Date.now();
  return response.json();
}

function showPosition(position) {
  if (position === null) {
    showMissingFix();
    return;
  }
  const ageMs = Date.now() + clockOffsetMs - Date.parse(position.ts);
  showFixAge(ageMs, settings.staleFixAgeMs);
  bikeMap ??= createBikeMap(settings, position);
  bikeMap.moveMarker(position);
}

function endShare() {
  clearInterval(pollInterval);
  document.removeEventListener('visibilitychange', pollShare);
  bikeMap?.removeMap();
  showShareEnded();
}

async function pollShare() {
  if (isRequestPending || document.hidden) {
    return;
  }
  isRequestPending = true;
  try {
    share = await fetchShare();
    setConnectionNoticeVisible(false);
  } catch {
    setConnectionNoticeVisible(true);
  }
  isRequestPending = false;

  // After a failed request, this updates the age of the previous position.
  if (share?.status === 'active') {
    showPosition(share.position);
  } else if (share?.status === 'ended') {
    endShare();
  }
}

const pollInterval = setInterval(pollShare, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', pollShare);
void pollShare();
