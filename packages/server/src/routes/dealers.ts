import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createDealerRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
