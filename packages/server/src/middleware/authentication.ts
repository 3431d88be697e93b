import type { Request, RequestHandler, Response } from 'express';
import type { ServerDependencies } from '../dependencies';
import type { Session } from '../services/auth/sessionQueries';
import { authenticateSession } from '../services/auth/sessions';
import { ApiError } from '../services/errors';
import { createRequestLimiter } from '../services/security/rateLimiters';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? ''
  )?.[1];
  if (token === undefined) {
    throw new ApiError(
      'unauthorized',
      'The Authorization header must contain a bearer token'
    );
  }
  return token;
}

/** Authenticates the owner and applies the session's rate limit. */
export function requireSession(
  dependencies: ServerDependencies
): RequestHandler {
  const requestLimiter = createRequestLimiter();
  return async (request, response, next) => {
    const session = await authenticateSession(
      dependencies,
      getBearerToken(request)
    );
    await requestLimiter.consumePoint(session.id);
    response.locals.session = session;
    next();
  };
}

export function getSession(response: Response): Session {
  const session: Session | undefined = response.locals.session;
  if (!session) {
    throw new Error('getSession was called on a route without requireSession');
  }
  return session;
}
