import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createShareRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
