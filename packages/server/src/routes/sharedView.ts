// The routes of a share's recipient, who has no session.

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { STALE_FIX_AGE_MS } from '@spokewatch/shared';
import express, { type RequestHandler, Router } from 'express';
import type { ServerConfig } from '../config/serverConfig';
import type { ServerDependencies } from '../dependencies';
import { createSharedViewPolicy } from '../middleware/sharedViewPolicy';
import { PUBLIC_DIRECTORY } from '../paths';
import { findSharedPosition } from '../services/shares/shares';

const PAGE_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'sharedView');
const LEAFLET_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('leaflet')
);

/** The page is the same for every token, so a link preview reveals nothing about the share. */
function renderPage(config: ServerConfig): string {
  // An unescaped `<` could close the script element that contains the JSON.
  const settingsJson = JSON.stringify({
    tileUrl: config.MAP_TILE_URL,
    tileAttribution: config.MAP_TILE_ATTRIBUTION,
    staleFixAgeMs: STALE_FIX_AGE_MS,
  }).replaceAll('<', '\\u003c');
  return readFileSync(path.join(PAGE_DIRECTORY, 'index.html'), 'utf8').replace(
    '"SETTINGS_JSON"',
    () => settingsJson
  );
}

/** Assets contain no private data, so a browser may store and revalidate them. */
function serveAssets(directory: string): RequestHandler {
  return express.static(directory, {
    redirect: false,
    setHeaders: response => response.setHeader('Cache-Control', 'no-cache'),
  });
}

/** Express answers 400 to a malformed percent escape. Once escaped, such a token is unknown like any other. */
const escapeMalformedPath: RequestHandler = (request, _response, next) => {
  try {
    decodeURIComponent(request.path);
  } catch {
    request.url = request.url.replaceAll('%', '%25');
  }
  next();
};

export function createSharedViewRouter(
  dependencies: ServerDependencies
): Router {
  const { config, clock } = dependencies;
  const pageHtml = renderPage(config);
  const router = Router();

  router.use('/s', escapeMalformedPath);
  router.use('/s', createSharedViewPolicy(config.MAP_TILE_URL));
  router.use('/s', (_request, response, next) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    next();
  });
  router.use('/s/assets/leaflet', serveAssets(LEAFLET_DIRECTORY));
  router.use('/s/assets', serveAssets(path.join(PAGE_DIRECTORY, 'assets')));

  router.get('/s/:token', (request, response) => {
    // The page's URLs are relative, because PUBLIC_BASE_URL can have a path. A trailing slash would change their base.
    if (request.path.endsWith('/')) {
      response.redirect(`../${encodeURIComponent(request.params.token)}`);
    } else {
      response.type('html').send(pageHtml);
    }
  });

  router.get('/s/:token/position', async (request, response) => {
    const sharedPosition = await findSharedPosition(
      dependencies,
      request.params.token
    );
    // The page calculates the age of the fix from this header, not from the recipient's clock.
    response.set('Date', clock.getCurrentTime().toUTCString());
    if (sharedPosition) {
      response.json(sharedPosition);
    } else {
      response.status(410).json({ status: 'ended' });
    }
  });

  return router;
}
