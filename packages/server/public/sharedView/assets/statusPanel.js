// The page's text, and the `data-state` attribute by which page.css selects a layout.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

function formatAge(ageMs) {
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < 2 * HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} hours ago`
    : `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** Skips an unchanged `text`, which a screen reader would announce again. */
function setElementText(elementId, text) {
  const element = document.getElementById(elementId);
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

function showStatus(state, title, description) {
  document.body.dataset.state = state;
  setElementText('title', title);
  setElementText('description', description);
}

export function showMissingFix() {
  showStatus(
    'missing-fix',
    'No location yet',
    'The bike will appear here as soon as its tracker finds GPS.'
  );
}

export function showFixAge(ageMs, staleFixAgeMs) {
  const description = `Last seen ${formatAge(ageMs)}`;
  if (ageMs > staleFixAgeMs) {
    showStatus('stale', 'Last known location', description);
  } else {
    showStatus('live', 'Bike location', description);
  }
}

export function setConnectionNoticeVisible(isVisible) {
  document.getElementById('connection-notice').hidden = !isVisible;
}

export function showShareEnded() {
  document.body.dataset.state = 'ended';
  document
    .querySelector('main')
    .replaceChildren(document.getElementById('ended-template').content);
}
