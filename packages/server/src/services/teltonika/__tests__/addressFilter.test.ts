import { expect, it } from 'vitest';
import { createAddressFilter } from '../addressFilter';

it.each([
  [true, '127.0.0.3', ['127.0.0.0/30']],
  [false, '127.0.0.4', ['127.0.0.0/30']],
  [true, '::ffff:127.0.0.3', ['127.0.0.0/30']],
  [false, '::ffff:127.0.0.4', ['127.0.0.0/30']],
  [true, '::1', ['127.0.0.0/8', '::1/128']],
  [false, '::1', ['127.0.0.0/8']],
  [false, '127.0.0.1', ['::1/128']],
])('returns %s for %s in %j', (expectedResult, address, cidrs) => {
  expect(createAddressFilter(cidrs)(address)).toBe(expectedResult);
});
