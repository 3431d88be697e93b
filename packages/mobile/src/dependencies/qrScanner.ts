export type CameraUnavailableReason = 'permissionDenied' | 'cameraFailed';

/** A camera preview that fills its parent. It requests the camera permission when it mounts. */
export interface QrScannerProps {
  /** Called for each frame that contains a QR code, so repeatedly for the same code. */
  onScan(text: string): void;
  /** `cameraFailed` includes a phone with no camera. */
  onUnavailable(reason: CameraUnavailableReason): void;
}
