import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createRideRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
