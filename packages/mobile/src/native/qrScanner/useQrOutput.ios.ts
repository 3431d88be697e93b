// Decodes QR codes with AVFoundation. Its errors arrive through the camera session.

import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { QrOutputOptions } from './useQrOutput';

// A new array on each render would reconfigure the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({ onScan }: QrOutputOptions): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
