import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createGeofenceRouter(
  _dependencies: ServerDependencies
): Router {
  return Router();
}
