import {
  PasscodeRequestSchema,
  SignInRequestSchema,
  SignOutRequestSchema,
} from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import { sendPasscode, signInWithPasscode } from '../services/auth/passcodes';
import { signOut } from '../services/auth/sessions';
import { parseInput } from '../services/validation';

export function createAuthRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post('/auth/request-code', async (request, response) => {
    const { email } = parseInput(PasscodeRequestSchema, request.body);
    await sendPasscode(dependencies, email, request.ip ?? '');
    response.sendStatus(204);
  });

  router.post('/auth/verify', async (request, response) => {
    const body = parseInput(SignInRequestSchema, request.body);
    response.json(await signInWithPasscode(dependencies, body));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { allDevices } = parseInput(SignOutRequestSchema, request.body);
    await signOut(dependencies, getSession(response), allDevices);
    response.sendStatus(204);
  });

  return router;
}
