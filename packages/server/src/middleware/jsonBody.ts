import express, { type RequestHandler } from 'express';

/** Parses the body as JSON for every Content-Type. An unparsed body would be acknowledged as an empty one, and lost. */
export function parseJsonBody(maxSize: string | number): RequestHandler {
  return express.json({ limit: maxSize, type: () => true });
}
