import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createSharedViewRouter(
  _dependencies: ServerDependencies
): Router {
  return Router();
}
