import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createPaymentReturnRouter(
  _dependencies: ServerDependencies
): Router {
  return Router();
}
