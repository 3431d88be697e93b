// The checkout page of FakePaymentGateway, in place of the card processor's.

import express, { Router } from 'express';
import type {
  FakePayment,
  FakePaymentGateway,
} from '../../test/FakePaymentGateway';

function renderCheckoutPage({ request, status }: FakePayment): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Test checkout</title>
<style>
  form { display: grid; gap: 12px; max-width: 360px; margin: 15vh auto; padding: 16px; font: 1rem system-ui; }
  h1, p { margin: 0; }
  button { padding: 16px; font: inherit; }
</style>
<form method="post">
  <p>Test checkout. No card is charged.</p>
  <h1>${(request.amountCents / 100).toFixed(2)} ${request.currency}</h1>
  <p>${request.description} (${status})</p>
  <button name="decision" value="approve">Approve</button>
  <button name="decision" value="decline">Decline</button>
</form>
</html>`;
}

export function createCheckoutRouter(gateway: FakePaymentGateway): Router {
  const router = Router();

  router.param('paymentId', (_request, response, next, paymentId) => {
    response.locals.payment = gateway.findPayment(paymentId);
    if (response.locals.payment) {
      next();
    } else {
      response.status(404).type('text').send('This checkout has expired.');
    }
  });

  router.get('/checkout/:paymentId', (_request, response) => {
    response.type('html').send(renderCheckoutPage(response.locals.payment));
  });

  router.post(
    '/checkout/:paymentId',
    express.urlencoded(),
    (request, response) => {
      const payment: FakePayment = response.locals.payment;
      const isApproved = request.body?.decision === 'approve';
      gateway.completeCheckout(payment, isApproved ? 'succeeded' : 'failed');
      response.redirect(303, payment.request.returnUrl);
    }
  );

  return router;
}
