import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createPartnerRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
