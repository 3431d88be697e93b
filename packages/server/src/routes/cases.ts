import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createCaseRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
