// The type of useQrOutput.ios.ts and useQrOutput.android.ts.

import type { CameraOutput } from 'react-native-vision-camera';

export interface QrOutputOptions {
  onScan(text: string): void;
  onError(): void;
}

/** Returns a camera output that decodes QR codes. */
export function useQrOutput(options: QrOutputOptions): CameraOutput;
