// Schemas of environment variables. No message contains the received value, which can be a secret.

import { isIP } from 'node:net';
import * as v from 'valibot';

const MIN_KEY_LENGTH = 32;

export function createUrlSchema(
  ...protocols: string[]
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      url =>
        URL.canParse(url) &&
        protocols.some(protocol => url.startsWith(`${protocol}://`)),
      `must be a URL that starts with ${protocols.map(protocol => `${protocol}://`).join(' or ')}`
    )
  );
}

export function createIntegerSchema(
  minimum: number,
  maximum: number
): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(
      v.string(),
      v.digits(),
      v.toNumber(),
      v.minValue(minimum),
      v.maxValue(maximum)
    ),
    `must be an integer between ${minimum} and ${maximum}`
  );
}

export const HttpUrlSchema = createUrlSchema('https', 'http');

/** `fetch` rejects a URL that contains credentials, and repeats them in its error. */
export const EndpointUrlSchema = v.pipe(
  HttpUrlSchema,
  v.regex(/^\w+:\/\/[^/@]+(\/|$)/, 'must not contain a user name or password')
);

/** A URL to which paths are appended. */
export const BaseUrlSchema = v.pipe(
  EndpointUrlSchema,
  v.regex(/^[^?#]+$/, 'must not contain a query or a fragment'),
  v.transform(url => url.replace(/\/+$/, ''))
);

export const PortSchema = createIntegerSchema(0, 65_535);

export const KeySchema = v.pipe(
  v.string(),
  v.minLength(
    MIN_KEY_LENGTH,
    `must have at least ${MIN_KEY_LENGTH} characters`
  ),
  v.regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
);

export const DecimalSchema = v.pipe(
  v.string(),
  v.regex(
    /^\d*\.?\d+$/,
    'must be a non-negative number with a decimal point, such as 0.12'
  ),
  v.toNumber()
);

export const TileUrlSchema = v.pipe(
  HttpUrlSchema,
  v.check(
    url =>
      ['{z}', '{x}', '{y}'].every(placeholder => url.includes(placeholder)),
    'must contain {z}, {x} and {y}'
  )
);

function isCidr(cidr: string): boolean {
  const [, address = '', prefixLength] = /^(.+)\/(\d{1,3})$/.exec(cidr) ?? [];
  const ipVersion = isIP(address);
  return (
    ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128)
  );
}

export const CidrListSchema = v.pipe(
  v.string(),
  v.transform(list => list.split(',').map(cidr => cidr.trim())),
  v.everyItem(
    isCidr,
    'must be a comma-separated list of CIDR blocks, such as 10.8.0.0/16'
  )
);
