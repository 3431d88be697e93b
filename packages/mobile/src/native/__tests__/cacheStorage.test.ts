import { createCacheStorage } from '../cacheStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);

it('opens the same database on each start', async () => {
  await createCacheStorage().setItem('preferences', '{}');

  expect(await createCacheStorage().getItem('preferences')).toBe('{}');
});
