import path from 'node:path';
import { transformSync } from '@babel/core';

/** Compiles `__API_URL__` with the app's Babel configuration, as Metro does. */
function compileApiUrl(setting, envName) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    SPOKEWATCH_API_URL: setting,
  });
  const { ast } = transformSync('__API_URL__', {
    cwd: path.resolve(__dirname, '..'),
    filename: 'example.ts',
    envName,
    ast: true,
  });
  return ast.program.body[0].expression.value;
}

describe('a debug build', () => {
  it('defaults to the dev server', () => {
    expect(compileApiUrl(undefined, 'development')).toBe(
      'http://localhost:3000'
    );
  });

  it('accepts an http address', () => {
    expect(compileApiUrl('http://laptop.local:3000', 'development')).toBe(
      'http://laptop.local:3000'
    );
  });

  it('rejects an address without a scheme', () => {
    expect(() => compileApiUrl('localhost:3000', 'development')).toThrow(
      'SPOKEWATCH_API_URL must be an http or https URL'
    );
  });
});

describe('a release build', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    ['https://example.com/api/', 'https://example.com/api'],
  ])('inlines %s as %s', (setting, expectedUrl) => {
    expect(compileApiUrl(setting, 'production')).toBe(expectedUrl);
  });

  it.each([[undefined], [''], ['http://api.example.com']])(
    'rejects %p',
    setting => {
      expect(() => compileApiUrl(setting, 'production')).toThrow(
        'SPOKEWATCH_API_URL must be an https URL in a release build'
      );
    }
  );

  it.each(['https://user:secret@example.com', 'https://example.com?key=1'])(
    'rejects the credentials or query in %s',
    setting => {
      expect(() => compileApiUrl(setting, 'production')).toThrow(
        'must not contain credentials'
      );
    }
  );
});
