// Arranges policies and cases on the real server, and acts as the cardholder and the partner.

import {
  apiPort,
  createTestBike,
  ORIGIN,
  partnerApiKey,
  runQuery,
  sendApiRequest,
} from './server';

/** Presses Approve or Decline on the checkout page. Returns the deep link that the server's return page opens. */
export async function completeCheckout(checkoutUrl, decision = 'approve') {
  const checkoutResponse = await fetch(checkoutUrl, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/x-www-form-urlencoded',
      Connection: 'close',
    },
    body: `decision=${decision}`,
    redirect: 'manual',
  });
  const { pathname, search } = new URL(
    checkoutResponse.headers.get('Location')
  );
  const returnResponse = await fetch(
    `http://127.0.0.1:${apiPort}${pathname}${search}`,
    { headers: { Connection: 'close' } }
  );
  return /href="(.+?)"/.exec(await returnResponse.text())[1];
}

/** Resolves to `{policy, checkoutUrl}`. */
export async function startCheckout(owner, bike, level = 'theft') {
  const quote = await owner.sendRequest('POST', '/policies/quote', {
    bikeId: bike.id,
    level,
  });
  return owner.sendRequest('POST', `/policies/${quote.id}/pay`);
}

export async function createInsuredBike(level = 'theft', bikeOptions = {}) {
  const { owner, tracker, bike } = await createTestBike(bikeOptions);
  const checkout = await startCheckout(owner, bike, level);
  await completeCheckout(checkout.checkoutUrl);
  const policy = await owner.sendRequest(
    'GET',
    `/policies/${checkout.policy.id}`
  );
  return { owner, tracker, bike, policy };
}

/** Moves the period of `policy` back, as if it had been bought `dayCount` days earlier. */
export function backdatePolicy(policy, dayCount) {
  return runQuery(
    'UPDATE policies SET valid_from = valid_from - $2::int, valid_to = valid_to - $2::int WHERE id = $1',
    [policy.id, dayCount]
  );
}

/** Returns a new bike with a comprehensive policy and an open case of `kind`. */
export async function createTestCase(kind = 'stolen') {
  const { owner, tracker, bike, policy } =
    await createInsuredBike('comprehensive');
  const bikeCase = await owner.sendRequest('POST', '/cases', {
    bikeId: bike.id,
    kind,
    ...ORIGIN,
  });
  return { owner, tracker, bike, policy, bikeCase };
}

export async function listCases(owner) {
  return (await owner.sendRequest('GET', '/cases')).items;
}

export function changeCaseStatus(bikeCase, status, outcome?) {
  return sendApiRequest(
    partnerApiKey,
    'PATCH',
    `/partner/cases/${bikeCase.id}`,
    { status, outcome }
  );
}
