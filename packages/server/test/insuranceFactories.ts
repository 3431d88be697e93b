// Creates policies and cases through the product's own routes.

import { createTestBike, ORIGIN } from './factories';

export function createPartnerClient(server) {
  return server.createApiClient(server.config.PARTNER_API_KEY);
}

export function requestQuote(owner, bike, level = 'theft') {
  return owner.api.post('/policies/quote').send({ bikeId: bike.id, level });
}

export function requestPayment(owner, policy) {
  return owner.api.post(`/policies/${policy.id}/pay`);
}

export async function fetchPolicy(owner, policy) {
  return (await owner.api.get(`/policies/${policy.id}`).expect(200)).body;
}

/** Returns the card processor's payments for `policy`, oldest first. */
export function listGatewayPayments(server, policy) {
  return server.paymentGateway
    .listPayments()
    .filter(payment => payment.request.returnUrl.includes(policy.id));
}

/** Settles the latest payment of `policy` at the card processor, without the server's knowledge. */
export function completeCheckout(server, policy, status = 'succeeded') {
  server.paymentGateway.completeCheckout(
    listGatewayPayments(server, policy).at(-1),
    status
  );
}

/** Returns a pending policy with an unsettled payment. */
export async function startCheckout(owner, bike, level = 'theft') {
  const { body: quote } = await requestQuote(owner, bike, level).expect(201);
  return (await requestPayment(owner, quote).expect(200)).body.policy;
}

/** Returns the paid policy. */
export async function buyPolicy(server, owner, bike, level = 'theft') {
  const policy = await startCheckout(owner, bike, level);
  completeCheckout(server, policy);
  return fetchPolicy(owner, policy);
}

export async function createInsuredBike(server, level = 'theft') {
  const { owner, tracker, bike } = await createTestBike(server);
  const policy = await buyPolicy(server, owner, bike, level);
  return { owner, tracker, bike, policy };
}

export function requestCase(owner, bike, fields = {}) {
  return owner.api
    .post('/cases')
    .send({ bikeId: bike.id, kind: 'stolen', ...ORIGIN, ...fields });
}

/** Returns a new bike with a comprehensive policy and an open case of `kind`. */
export async function createTestCase(server, kind = 'stolen') {
  const insuredBike = await createInsuredBike(server, 'comprehensive');
  const { owner, bike } = insuredBike;
  const { body: bikeCase } = await requestCase(owner, bike, { kind }).expect(
    201
  );
  return { ...insuredBike, bikeCase };
}

export function requestStatusChange(server, bikeCase, status, outcome?) {
  return createPartnerClient(server)
    .patch(`/partner/cases/${bikeCase.id}`)
    .send({ status, outcome });
}

export function unpairBike(owner, bike) {
  return owner.api.post(`/bikes/${bike.id}/unpair`).expect(204);
}
