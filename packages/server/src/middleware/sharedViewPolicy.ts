import type { RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';

// The values that Leaflet substitutes for `{s}` by default.
const TILE_SUBDOMAINS = ['a', 'b', 'c'];

function listTileOrigins(tileUrl: string): string[] {
  const origins = TILE_SUBDOMAINS.map(
    subdomain => new URL(tileUrl.replaceAll('{s}', subdomain)).origin
  );
  return [...new Set(origins)];
}

/** Sets the Shared View's Content-Security-Policy: this server's own files, and images from the origin of `tileUrl`. */
export function createSharedViewPolicy(tileUrl: string): RequestHandler {
  return contentSecurityPolicy({
    // The defaults include upgrade-insecure-requests, which breaks a server on plain HTTP.
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      connectSrc: ["'self'"],
      // Leaflet cancels a tile request by assigning a data: URL to the image.
      imgSrc: ["'self'", 'data:', ...listTileOrigins(tileUrl)],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}
