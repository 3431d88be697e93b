// Requests the camera permission, selects the back camera and then starts it.

import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  type CameraDevice,
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type {
  CameraUnavailableReason,
  QrScannerProps,
} from '../../dependencies/qrScanner';
import { QrCamera } from './QrCamera';

type CameraResult =
  { device: CameraDevice } | { reason: CameraUnavailableReason };

async function requestBackCamera(): Promise<CameraResult> {
  try {
    const hasPermission =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    if (!hasPermission) {
      return { reason: 'permissionDenied' };
    }
    // useCameraDevice cannot distinguish a camera that is loading from none.
    const device = await getDefaultCameraDevice('back');
    return device ? { device } : { reason: 'cameraFailed' };
  } catch {
    return { reason: 'cameraFailed' };
  }
}

export function QrScanner({
  onScan,
  onUnavailable,
}: QrScannerProps): ReactElement | null {
  const [result, setResult] = useState<CameraResult | null>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    void requestBackCamera().then(setResult);
  }, []);

  useEffect(() => {
    if (result && 'reason' in result) {
      reportUnavailable(result.reason);
    }
  }, [result]);

  return result && 'device' in result ? (
    <QrCamera
      device={result.device}
      onScan={onScan}
      onError={() => onUnavailable('cameraFailed')}
    />
  ) : null;
}
