import { Router } from 'express';
import { renderReturnPage } from '../services/payments/returnPage';

export function createPaymentReturnRouter(): Router {
  // Anyone can request this URL, so it proves no payment and changes nothing.
  return Router().get('/payments/return', (request, response) => {
    response.type('html').send(renderReturnPage(request.query.policyId));
  });
}
