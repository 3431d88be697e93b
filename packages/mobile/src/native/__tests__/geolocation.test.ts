import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createGeolocation } from '../geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;
const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const AVAILABLE = { status: 'available', location: { lat: 53.35, lon: -6.26 } };

function respondWithFix(onSuccess) {
  onSuccess({ coords: { latitude: 53.35, longitude: -6.26 } });
}

function createErrorResponder(errorName) {
  return (_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] });
}

function getLocation({ mayPrompt = true } = {}) {
  return createGeolocation().getCurrentLocation({ mayPrompt });
}

beforeEach(() => {
  jest.clearAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(respondWithFix);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple');
});

it('returns the fix', async () => {
  expect(await getLocation()).toEqual(AVAILABLE);
});

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('returns the error %s as %s', async (errorName, expectedStatus) => {
  Geolocation.getCurrentPosition.mockImplementation(
    createErrorResponder(errorName)
  );

  expect(await getLocation()).toEqual({ status: expectedStatus });
});

it('lets the library prompt only on iOS, for foreground access', () => {
  createGeolocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      authorizationLevel: 'whenInUse',
      skipPermissionRequests: Platform.OS !== 'ios',
    })
  );
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    function setPromptResult({ coarse, fine }) {
      PermissionsAndroid.check.mockResolvedValue(false);
      PermissionsAndroid.requestMultiple.mockResolvedValue({
        [ACCESS_COARSE_LOCATION]: coarse,
        [ACCESS_FINE_LOCATION]: fine,
      });
    }

    it.each([
      { coarse: 'granted', fine: 'granted', expectedStatus: 'available' },
      { coarse: 'granted', fine: 'denied', expectedStatus: 'available' },
      { coarse: 'denied', fine: 'denied', expectedStatus: 'denied' },
      {
        coarse: 'never_ask_again',
        fine: 'never_ask_again',
        expectedStatus: 'denied',
      },
    ])(
      'returns $expectedStatus when the prompt gives coarse $coarse and fine $fine',
      async ({ expectedStatus, ...promptResult }) => {
        setPromptResult(promptResult);

        expect((await getLocation()).status).toBe(expectedStatus);
      }
    );

    it('does not prompt when mayPrompt is false', async () => {
      setPromptResult({ coarse: 'granted', fine: 'granted' });

      expect(await getLocation({ mayPrompt: false })).toEqual({
        status: 'denied',
      });
    });

    it('uses a permission that was granted in the settings', async () => {
      expect(await getLocation({ mayPrompt: false })).toEqual(AVAILABLE);
    });

    it('does not prompt again after approximate access was granted', async () => {
      PermissionsAndroid.check.mockImplementation(
        async permission => permission === ACCESS_COARSE_LOCATION
      );

      await getLocation();

      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });

    it('falls back to the network provider when GPS times out', async () => {
      Geolocation.getCurrentPosition.mockImplementation(
        (onSuccess, onError, { enableHighAccuracy }) => {
          const respond = enableHighAccuracy
            ? createErrorResponder('TIMEOUT')
            : respondWithFix;
          respond(onSuccess, onError);
        }
      );

      expect(await getLocation()).toEqual(AVAILABLE);
    });

    it('returns unavailable when the prompt cannot be shown', async () => {
      PermissionsAndroid.check.mockResolvedValue(false);
      PermissionsAndroid.requestMultiple.mockRejectedValue(
        new Error('Not attached to an Activity')
      );

      expect(await getLocation()).toEqual({ status: 'unavailable' });
    });
  });
}
