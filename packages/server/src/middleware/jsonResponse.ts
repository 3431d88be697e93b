import type { ServerResponse } from 'node:http';

/** Uses only Node's methods, so it also works in the tracker router, which runs outside the Express app. */
export function sendJson(
  response: ServerResponse,
  status: number,
  body: object
): void {
  const text = JSON.stringify(body);
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(text),
  });
  response.end(text);
}
