// The running camera. Mount it only once the camera permission is granted.

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraDevice } from 'react-native-vision-camera';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { type QrOutputOptions, useQrOutput } from './useQrOutput';

interface QrCameraProps extends QrOutputOptions {
  device: CameraDevice;
}

export function QrCamera({
  device,
  onScan,
  onError,
}: QrCameraProps): ReactElement {
  const isAppActive = useIsAppActive();
  const isScreenFocused = useIsFocused();
  const qrOutput = useQrOutput({ onScan, onError });

  return (
    <Camera
      device={device}
      isActive={isAppActive && isScreenFocused}
      outputs={[qrOutput]}
      onError={onError}
      // The default, `device`, throws on hardware without an accelerometer.
      orientationSource="interface"
      // Android's default SurfaceView is not clipped to a parent's rounded corners.
      implementationMode="compatible"
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
