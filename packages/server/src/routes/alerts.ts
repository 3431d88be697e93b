import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createAlertRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
