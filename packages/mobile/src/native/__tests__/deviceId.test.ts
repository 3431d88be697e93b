import { getDeviceId } from '../deviceId';

jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'dd96dec43fb81c97',
  getDeviceId: () => 'iPhone17,3',
}));

it('returns the unique identifier, not the hardware model', async () => {
  expect(await getDeviceId()).toBe('dd96dec43fb81c97');
});
