import type { IncomingMessage } from 'node:http';
import express, { type RequestHandler } from 'express';

const MAX_BUFFERED_BYTE_COUNT = 16 * 1024;
const OTHER_CHARSET_PATTERN = /charset=(?!utf-8)/i;

/** Parses the body as JSON for every Content-Type. An unparsed body would be acknowledged as an empty one, and lost. */
export function parseJsonBody(maxSize: string | number): RequestHandler {
  return express.json({ limit: maxSize, type: () => true });
}

function parseJsonObject(bytes: Buffer): object | null {
  try {
    const value: unknown = JSON.parse(bytes.toString());
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/**
 * A fast path for a small, valid body that has already arrived, which needs no stream
 * handling. For any other body it returns null, and leaves it unread for parseJsonBody.
 */
export function parseBufferedJsonBody(request: IncomingMessage): object | null {
  const { complete, readableLength, headers } = request;
  const isBuffered =
    complete && readableLength > 0 && readableLength <= MAX_BUFFERED_BYTE_COUNT;
  const isPlainUtf8 =
    !headers['content-encoding'] &&
    !OTHER_CHARSET_PATTERN.test(headers['content-type'] ?? '');
  if (!isBuffered || !isPlainUtf8) {
    return null;
  }
  const bytes: Buffer = request.read();
  const body = parseJsonObject(bytes);
  if (body === null) {
    request.unshift(bytes);
  }
  return body;
}
