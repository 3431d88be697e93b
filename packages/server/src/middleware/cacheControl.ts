import type { RequestHandler } from 'express';

/** Responses contain locations, so neither a proxy nor the phone's HTTP cache may store them. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
