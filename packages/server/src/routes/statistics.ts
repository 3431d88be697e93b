import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createStatisticsRouter(
  _dependencies: ServerDependencies
): Router {
  return Router();
}
