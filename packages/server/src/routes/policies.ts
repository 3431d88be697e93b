import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createPolicyRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
