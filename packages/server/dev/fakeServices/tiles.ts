// Plain grid map tiles, in place of the operator's tile server.

import { Router } from 'express';

const GRID_TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#e9ece7"/>
  <path d="M64 0v256M192 0v256M0 64h256M0 192h256" stroke="#fff" stroke-width="6"/>
</svg>`;

export function createTileRouter(): Router {
  return Router().get('/tiles/:z/:x/:y.svg', (_request, response) => {
    response.type('svg').send(GRID_TILE);
  });
}
