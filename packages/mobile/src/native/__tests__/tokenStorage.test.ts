import { setItem } from 'react-native-sensitive-info';
import { tokenStorage } from '../tokenStorage';

const mockItems = new Map();

jest.mock('react-native-sensitive-info', () => ({
  setItem: jest.fn(async (key, value, { service }) => {
    mockItems.set(`${service}/${key}`, { key, service, value });
  }),
  getItem: async (key, { service }) =>
    mockItems.get(`${service}/${key}`) ?? null,
  deleteItem: async (key, { service }) => mockItems.delete(`${service}/${key}`),
}));

beforeEach(() => mockItems.clear());

it('reads null before a token is written', async () => {
  expect(await tokenStorage.readToken()).toBeNull();
});

it('reads the token that was written', async () => {
  await tokenStorage.writeToken('token-1');

  expect(await tokenStorage.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token-1');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('writes the token without biometric access control', async () => {
  await tokenStorage.writeToken('token-1');

  expect(setItem).toHaveBeenLastCalledWith(
    expect.any(String),
    'token-1',
    expect.objectContaining({ accessControl: 'none' })
  );
});
