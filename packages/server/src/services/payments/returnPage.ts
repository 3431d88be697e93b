// The page that sends the browser from the card processor's checkout back to the app.

import { isUuid } from '../validation';

/** A page rather than a redirect, because a browser may refuse to open an app without a tap. */
export function renderReturnPage(policyId: unknown): string {
  // Only a UUID is written to the page, so nothing needs escaping.
  const appUrl =
    typeof policyId === 'string' && isUuid(policyId)
      ? `spokewatch://checkout/${policyId}`
      : 'spokewatch://insurance';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta http-equiv="refresh" content="0; url=${appUrl}">
<title>Back to Spokewatch</title>
<style>
  body { display: grid; place-content: center; min-height: 90vh; margin: 0 24px; text-align: center;
         font: 1rem/1.4 system-ui, sans-serif; background: #f6f7f6; color: #111614; }
  h1 { margin: 0; font-size: 1.4rem; }
  a { margin-top: 8px; padding: 16px; border-radius: 16px; font-weight: 600; text-decoration: none;
      background: #0b7a5b; color: #fff; }
  @media (prefers-color-scheme: dark) {
    body { background: #0e1110; color: #f3f5f4; }
    a { background: #3dd6a3; color: #07130f; }
  }
</style>
<h1>Back to Spokewatch</h1>
<p>The app shows the result of your payment.</p>
<a href="${appUrl}">Open Spokewatch</a>
</html>`;
}
