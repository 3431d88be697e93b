import { assertBytecodeSize, assertProductionModules } from '../bundleChecks';

describe('assertProductionModules', () => {
  const REPOSITORY_DIRECTORY = '/home/dev/spokewatch';

  function checkModule(relativePath) {
    assertProductionModules(
      [`${REPOSITORY_DIRECTORY}/${relativePath}`],
      REPOSITORY_DIRECTORY
    );
  }

  it.each([
    'packages/mobile/dev/index.js',
    'packages/server/test/factories.ts',
    'packages/shared/src/__tests__/geo.test.ts',
  ])('rejects %s', relativePath => {
    expect(() => checkModule(relativePath)).toThrow(relativePath);
  });

  it.each([
    'packages/mobile/src/native/deviceId.ts',
    'node_modules/library/dev/index.js',
  ])('accepts %s', relativePath => {
    expect(() => checkModule(relativePath)).not.toThrow();
  });
});

describe('assertBytecodeSize', () => {
  it('accepts 4,500,000 bytes', () => {
    expect(() => assertBytecodeSize(4_500_000)).not.toThrow();
  });

  it('rejects 4,500,001 bytes', () => {
    expect(() => assertBytecodeSize(4_500_001)).toThrow('received 4500001');
  });
});
