import { describe, expect, it } from 'vitest';
import { TEST_SETTINGS } from '../../../test/testSettings';
import { parseServerConfig } from '../serverConfig';

function parseWithSettings(settings) {
  return parseServerConfig({
    ...TEST_SETTINGS,
    DATABASE_URL: 'postgres://localhost/spokewatch',
    ...settings,
  });
}

describe('parseServerConfig', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(parseWithSettings({ PORT: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      CO2_KG_PER_KM: 0.12,
    });
  });

  it('names every missing setting', () => {
    expect(() =>
      parseWithSettings({ TRUST_PROXY_HOPS: undefined, SMTP_URL: '' })
    ).toThrow('TRUST_PROXY_HOPS must be set\nSMTP_URL must be set');
  });

  it.each([
    ['PORT', '70000'],
    ['PUBLIC_BASE_URL', 'spokewatch.test'],
    ['PUBLIC_BASE_URL', 'https://spokewatch.test/?region=eu'],
    ['PARTNER_WEBHOOK_URL', 'https://user:password@partner.test/events'],
    ['PARTNER_API_KEY', 'a key with spaces 0123456789abcdef'],
    ['CO2_KG_PER_KM', '0,12'],
    ['MAP_TILE_URL', 'https://tiles.spokewatch.test/tile.png'],
    ['TELTONIKA_ALLOWED_CIDRS', '127.0.0.0/33'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseWithSettings({ [name]: value })).toThrow(
      new RegExp(`^${name} must `)
    );
  });

  it('leaves the value of an invalid secret out of the message', () => {
    expect(() =>
      parseWithSettings({ PARTNER_API_KEY: 'short-secret' })
    ).toThrow(/^PARTNER_API_KEY must have at least 32 characters$/);
  });

  it('rejects TELTONIKA_PORT without TELTONIKA_ALLOWED_CIDRS', () => {
    expect(() => parseWithSettings({ TELTONIKA_PORT: '5027' })).toThrow(
      'TELTONIKA_PORT and TELTONIKA_ALLOWED_CIDRS must both be set'
    );
  });
});
