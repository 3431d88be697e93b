import { useIsFocused } from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppState, Platform, View } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { QrScanner } from '../qrScanner/QrScanner';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(options => options),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(options => options),
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  useIsFocused.mockReturnValue(true);
  Camera.mockImplementation(props => <View testID="camera" {...props} />);
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  getDefaultCameraDevice.mockResolvedValue({ position: 'back' });
});

async function renderScanner() {
  const callbacks = { onScan: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(<QrScanner {...callbacks} />);
  return callbacks;
}

function emitScannedCode(text) {
  const [output] = screen.getByTestId('camera').props.outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned([{ type: 'qr', value: text }]);
  } else {
    output.onBarcodeScanned([{ format: 'qr-code', rawValue: text }]);
  }
}

it('starts the camera once the permission is granted', async () => {
  await renderScanner();

  expect(screen.getByTestId('camera')).toHaveProp('isActive', true);
});

it('mounts no camera while the prompt is open', async () => {
  VisionCamera.requestCameraPermission.mockReturnValue(new Promise(() => {}));

  await renderScanner();

  expect(screen.queryByTestId('camera')).toBeNull();
});

it('does not prompt for a permission that was granted in the settings', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';

  await renderScanner();

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable.mock.calls).toEqual([['permissionDenied']]);
});

it('reports a phone with no camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable.mock.calls).toEqual([['cameraFailed']]);
});

it('reports a failure to list the cameras', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('Initialization failed'));

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable.mock.calls).toEqual([['cameraFailed']]);
});

it('reports a camera session error', async () => {
  const { onUnavailable } = await renderScanner();

  fireEvent(screen.getByTestId('camera'), 'error', new Error('Camera in use'));

  expect(onUnavailable.mock.calls).toEqual([['cameraFailed']]);
});

it('reports the text of a QR code', async () => {
  const { onScan } = await renderScanner();

  emitScannedCode('spokewatch://pair');

  expect(onScan.mock.calls).toEqual([['spokewatch://pair']]);
});

it('ignores a QR code without text', async () => {
  const { onScan } = await renderScanner();

  emitScannedCode(undefined);

  expect(onScan).not.toHaveBeenCalled();
});

it("does not use the other platform's decoder", async () => {
  await renderScanner();

  expect(
    Platform.OS === 'ios' ? useBarcodeScannerOutput : useObjectOutput
  ).not.toHaveBeenCalled();
});

it('stops the camera in the background', async () => {
  await renderScanner();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'background';
  act(() => handleAppStateChange('background'));

  expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
});

it('stops the camera under another screen', async () => {
  useIsFocused.mockReturnValue(false);

  await renderScanner();

  expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
});
